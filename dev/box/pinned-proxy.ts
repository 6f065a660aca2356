/** The browser's counterpart of modules/pinned-tunnel: the same leaf check, plus CORS headers. */
import { once } from 'node:events';
import http from 'node:http';
import type { Duplex } from 'node:stream';
import tls from 'node:tls';

import { listenOnLoopback, LOOPBACK_HOST } from './network';

export interface PinnedProxy {
  url: string;
  close: () => void;
}

export const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': 'Authorization, *',
  'Access-Control-Expose-Headers': '*',
  'Access-Control-Max-Age': '7200',
};

async function connectTls(port: number): Promise<{ socket: tls.TLSSocket; fingerprint: string }> {
  // Chain validation is replaced by the caller's comparison of the leaf fingerprint.
  const socket = tls.connect({ host: LOOPBACK_HOST, port, rejectUnauthorized: false });
  await once(socket, 'secureConnect');
  const fingerprint = socket.getPeerCertificate().fingerprint256.replaceAll(':', '').toLowerCase();
  return { socket: socket.setNoDelay(), fingerprint };
}

export async function readFingerprint(port: number): Promise<string> {
  const { socket, fingerprint } = await connectTls(port);
  socket.destroy();
  return fingerprint;
}

async function connectPinned(port: number, expectedFingerprint: string): Promise<tls.TLSSocket> {
  const { socket, fingerprint } = await connectTls(port);
  if (fingerprint === expectedFingerprint) return socket;
  socket.destroy();
  throw new Error(`Certificate fingerprint is ${fingerprint}, expected ${expectedFingerprint}.`);
}

function forwardUpgrade(request: http.IncomingMessage, client: Duplex, upstream: Duplex): void {
  const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
  upstream.write(`${request.method} ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
  upstream.on('error', () => client.destroy()).on('close', () => client.destroy());
  client.on('close', () => upstream.destroy());
  client.pipe(upstream).pipe(client);
}

/** Serves plain HTTP on loopback and forwards it to the box on the loopback port boxPort. */
export async function startPinnedProxy(boxPort: number, fingerprint: string): Promise<PinnedProxy> {
  const agent = new http.Agent({ keepAlive: true, timeout: 30_000 });
  agent.createConnection = (_options, onConnect) => {
    connectPinned(boxPort, fingerprint).then(
      (socket) => onConnect?.(null, socket),
      (error) => onConnect?.(error, undefined as never),
    );
    return undefined;
  };

  const server = http.createServer((request, response) => {
    const { method, url, headers } = request;
    if (method === 'OPTIONS') return void response.writeHead(204, CORS_HEADERS).end();
    const upstream = http.request({ agent, method, path: url, headers }, (reply) => {
      response.writeHead(reply.statusCode ?? 502, { ...reply.headers, ...CORS_HEADERS });
      reply.on('error', () => response.destroy()).pipe(response);
    });
    upstream.on('error', () => response.destroy());
    response.on('close', () => response.writableFinished || upstream.destroy());
    request.pipe(upstream);
  });
  const upgradedSockets = new Set<Duplex>();
  server.on('upgrade', (request, client) => {
    upgradedSockets.add(client);
    client.on('error', () => client.destroy()).on('close', () => upgradedSockets.delete(client));
    connectPinned(boxPort, fingerprint).then(
      (upstream) => forwardUpgrade(request, client, upstream),
      () => client.destroy(),
    );
  });

  return {
    url: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`,
    close() {
      server.close().closeAllConnections();
      upgradedSockets.forEach((socket) => socket.destroy());
      agent.destroy();
    },
  };
}
