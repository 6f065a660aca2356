import type { ComponentProps } from 'react';

import type { Scanner } from '@/services/device';

/** Pasting a QR code's content into the field stands in for scanning it. */
export function FakeScannerView({ onScan }: ComponentProps<Scanner['View']>) {
  return (
    <input
      aria-label="QR content"
      placeholder="Paste the invitation link"
      onChange={(event) => onScan(event.target.value)}
      style={{ position: 'absolute', bottom: 16, width: '80%', padding: 8 }}
    />
  );
}
