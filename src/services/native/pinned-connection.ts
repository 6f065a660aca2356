import { PinnedTunnel } from '../../../modules/pinned-tunnel';
import type { PinnedConnection } from '../device';

function splitAddress(address: string): [host: string, port: number] {
  const separatorIndex = address.lastIndexOf(':');
  const host = address.slice(0, separatorIndex).replace(/^\[|\]$/g, '');
  return [host, Number(address.slice(separatorIndex + 1))];
}

export const pinnedConnection: PinnedConnection = {
  readFingerprint: ({ address, isLocal }) =>
    PinnedTunnel.readFingerprint(...splitAddress(address), isLocal),
  async openTunnel({ address, isLocal }, fingerprint) {
    const port = await PinnedTunnel.open(...splitAddress(address), isLocal, fingerprint);
    return `http://127.0.0.1:${port}`;
  },
};
