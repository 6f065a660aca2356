import { type ConnectionOptions, findStats, maintainConnection } from './connection';

const VIDEO_BITS_PER_SECOND = 2_500_000;
// WebRTC's defaults suit a call over the internet: 300 kbit/s at first, and 32 kbit/s of audio.
const ANSWER_PARAMETERS = {
  H264: 'x-google-start-bitrate=1500',
  opus: 'maxaveragebitrate=96000',
};

// Statistics arrive twice a second.
const STALLED_REPORT_COUNT = 8;

export type ConnectionQuality = 'good' | 'fair' | 'poor' | 'disconnected';

export interface PublisherOptions extends Pick<ConnectionOptions, 'exchangeSdp'> {
  createPeer: () => RTCPeerConnection;
  videoCodecs: RTCRtpCodec[];
  stream: MediaStream;
  onQuality: (quality: ConnectionQuality) => void;
  /** Called repeatedly while the camera delivers no frames. */
  onCameraStall?: () => void;
}

interface ReceiverReport {
  fractionLost?: number;
  roundTripTime?: number;
}

/** Adds the preferred bit rates to the format parameters of the box's answer. */
export function tuneAnswer(sdp: string): string {
  return sdp.replace(/^a=fmtp:(\d+) [^\r\n]*/gm, (line, payloadType) => {
    const entry = Object.entries(ANSWER_PARAMETERS).find(([codec]) =>
      sdp.includes(`a=rtpmap:${payloadType} ${codec}/`),
    );
    return entry ? `${line};${entry[1]}` : line;
  });
}

export function rateQuality({ fractionLost = 0, roundTripTime = 0 }: ReceiverReport) {
  if (fractionLost > 0.08 || roundTripTime > 0.5) return 'poor';
  return fractionLost > 0.02 || roundTripTime > 0.2 ? 'fair' : 'good';
}

async function addVideo(peer: RTCPeerConnection, track: MediaStreamTrack, codecs: RTCRtpCodec[]) {
  const transceiver = peer.addTransceiver(track, {
    direction: 'sendonly',
    sendEncodings: [{ maxBitrate: VIDEO_BITS_PER_SECOND }],
  });
  // The box records and forwards the video without transcoding, which needs H.264 at one size.
  transceiver.setCodecPreferences(codecs.filter(({ mimeType }) => mimeType === 'video/H264'));
  const parameters = transceiver.sender.getParameters();
  parameters.degradationPreference = 'maintain-resolution';
  await transceiver.sender.setParameters(parameters);
}

/** Sends stream to the box, and returns the function that stops sending. */
export function startPublishing(options: PublisherOptions): () => void {
  const [videoTrack] = options.stream.getVideoTracks();
  const [audioTrack] = options.stream.getAudioTracks();
  let capturedFrameCount: number | undefined;
  let stalledReportCount = 0;

  function checkCamera(report: RTCStatsReport): void {
    const frameCount = findStats<{ frames?: number }>(report, 'media-source', 'video')?.frames;
    const isStalled = frameCount !== undefined && frameCount === capturedFrameCount;
    stalledReportCount = isStalled ? stalledReportCount + 1 : 0;
    capturedFrameCount = frameCount;
    if (stalledReportCount >= STALLED_REPORT_COUNT) options.onCameraStall?.();
  }

  return maintainConnection({
    async createPeer() {
      const peer = options.createPeer();
      if (videoTrack) await addVideo(peer, videoTrack, options.videoCodecs);
      if (audioTrack) peer.addTransceiver(audioTrack, { direction: 'sendonly' });
      return peer;
    },
    exchangeSdp: async (offer) => tuneAnswer(await options.exchangeSdp(offer)),
    onStats(report) {
      const kind = videoTrack ? 'video' : 'audio';
      const receiverReport = findStats<ReceiverReport>(report, 'remote-inbound-rtp', kind);
      options.onQuality(rateQuality(receiverReport ?? {}));
      checkCamera(report);
    },
    onDisconnect: () => options.onQuality('disconnected'),
  });
}
