import { type ConnectionOptions, findStats, maintainConnection } from './connection';

export interface ViewerOptions extends Pick<ConnectionOptions, 'exchangeSdp'> {
  createPeer: () => RTCPeerConnection;
  kinds: ('video' | 'audio')[];
  /** Called with a new stream after each connection. */
  onStream: (stream: MediaStream) => void;
  /** Called twice a second while frames arrive. */
  onFrames?: () => void;
}

/** Plays the box's broadcast, and returns the function that stops playing. */
export function startViewing(options: ViewerOptions): () => void {
  let frameCount = 0;
  return maintainConnection({
    exchangeSdp: options.exchangeSdp,
    async createPeer() {
      const peer = options.createPeer();
      options.kinds.forEach((kind) => peer.addTransceiver(kind, { direction: 'recvonly' }));
      peer.addEventListener('track', ({ streams }) => streams[0] && options.onStream(streams[0]));
      return peer;
    },
    onStats(report) {
      const video = findStats<RTCInboundRtpStreamStats>(report, 'inbound-rtp', 'video');
      const decodedCount = video?.framesDecoded ?? 0;
      if (decodedCount > frameCount) options.onFrames?.();
      frameCount = decodedCount;
    },
    onDisconnect() {
      frameCount = 0;
    },
  });
}
