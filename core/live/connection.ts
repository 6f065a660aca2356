/** A WHIP or WHEP connection to the box that reconnects until it is closed. */

const STATS_INTERVAL_MS = 500;
const RECONNECT_DELAY_MS = 1000;
const CONNECT_TIMEOUT_MS = 10_000;
// The box sends RTCP every second. ICE alone takes up to 30 s to declare a connection failed.
const SILENCE_TIMEOUT_MS = 4000;

export interface ConnectionOptions {
  /** Returns a new peer connection with its transceivers added. */
  createPeer: () => Promise<RTCPeerConnection>;
  /** Sends the offer to the box and returns its answer. */
  exchangeSdp: (offer: string) => Promise<string>;
  /** Called twice a second while the box is answering. */
  onStats: (report: RTCStatsReport) => void;
  onDisconnect: (cause: unknown) => void;
}

export function findStats<T>(report: RTCStatsReport, type: RTCStatsType, kind?: string) {
  const entries: (RTCStats & { kind?: string })[] = [];
  report.forEach((entry) => entries.push(entry));
  return entries.find((entry) => entry.type === type && entry.kind === kind) as T | undefined;
}

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** The offer has no candidates: the box learns the client's address from its ICE checks. */
async function negotiateSession(
  peer: RTCPeerConnection,
  options: ConnectionOptions,
): Promise<void> {
  const offer = await peer.createOffer();
  await peer.setLocalDescription(offer);
  const sdp = await options.exchangeSdp(offer.sdp ?? '');
  await peer.setRemoteDescription({ type: 'answer', sdp });
}

/** Returns the function that closes the connection. No callback runs after that. */
export function maintainConnection(options: ConnectionOptions): () => void {
  let isClosed = false;
  let peer: RTCPeerConnection | undefined;

  async function monitorPeer(connectedPeer: RTCPeerConnection): Promise<void> {
    let receivedBytes = 0;
    let silentMs = 0;
    while (silentMs < (receivedBytes > 0 ? SILENCE_TIMEOUT_MS : CONNECT_TIMEOUT_MS)) {
      await sleep(STATS_INTERVAL_MS);
      const report = isClosed ? undefined : await connectedPeer.getStats();
      if (!report || isClosed) return;
      const totalBytes = findStats<RTCTransportStats>(report, 'transport')?.bytesReceived ?? 0;
      silentMs = totalBytes > receivedBytes ? 0 : silentMs + STATS_INTERVAL_MS;
      receivedBytes = totalBytes;
      if (receivedBytes > 0) options.onStats(report);
    }
    throw new Error(`The box sent nothing for ${silentMs} ms.`);
  }

  function closePeer(): void {
    peer?.close();
    peer = undefined;
  }

  async function connectUntilClosed(): Promise<void> {
    while (!isClosed) {
      try {
        const newPeer = await options.createPeer();
        peer = newPeer;
        if (!isClosed) await negotiateSession(newPeer, options);
        await monitorPeer(newPeer);
      } catch (cause) {
        if (!isClosed) options.onDisconnect(cause);
      }
      closePeer();
      await sleep(RECONNECT_DELAY_MS);
    }
  }

  void connectUntilClosed();
  return () => {
    isClosed = true;
    closePeer();
  };
}
