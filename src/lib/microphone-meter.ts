import { findStats } from '@core/live/connection';

const SAMPLE_INTERVAL_MS = 150;
const FLOOR_DECIBELS = -60;

/** Maps a linear amplitude to the meter's scale, from 0 at -60 dB to 1 at full scale. */
function toMeterLevel(amplitude: number): number {
  return Math.min(1, Math.max(0, 1 - (20 * Math.log10(amplitude)) / FLOOR_DECIBELS));
}

async function connectPeers(sender: RTCPeerConnection, receiver: RTCPeerConnection) {
  // Otherwise the phone's speaker would play its own microphone.
  receiver.addEventListener('track', ({ track }) => (track.enabled = false));
  await sender.setLocalDescription(await sender.createOffer());
  await receiver.setRemoteDescription(sender.localDescription as RTCSessionDescription);
  const answer = await receiver.createAnswer();
  await sender.setRemoteDescription(answer);
  // One side's candidates suffice: the other learns its address from the ICE checks.
  receiver.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate) sender.addIceCandidate(candidate).catch(console.warn);
  });
  await receiver.setLocalDescription(answer);
}

/**
 * Reports the level of track until the returned function is called. Native WebRTC measures audio
 * only while sending it, so the track is sent to a second peer on the same phone.
 */
export function startMicrophoneMeter(
  createPeer: () => RTCPeerConnection,
  track: MediaStreamTrack,
  onLevel: (level: number) => void,
): () => void {
  const [sender, receiver] = [createPeer(), createPeer()];
  sender.addTransceiver(track, { direction: 'sendonly' });
  connectPeers(sender, receiver).catch(console.warn);
  const reportLevel = (report: RTCStatsReport) => {
    const source = findStats<{ audioLevel?: number }>(report, 'media-source', 'audio');
    onLevel(toMeterLevel(source?.audioLevel ?? 0));
  };
  const timer = setInterval(
    () => sender.getStats().then(reportLevel, console.warn),
    SAMPLE_INTERVAL_MS,
  );
  return () => {
    clearInterval(timer);
    sender.close();
    receiver.close();
  };
}
