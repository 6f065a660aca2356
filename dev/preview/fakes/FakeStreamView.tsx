import { useEffect, useRef } from 'react';

import type { StreamViewProps } from '@/services/broadcast';

export function FakeStreamView({ stream, isMirrored }: StreamViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);
  const scale = isMirrored ? '-1 1' : undefined;
  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain', scale }}
    />
  );
}
