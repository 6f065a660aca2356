/** Opens pinned proxies for the browser preview, and serves the preview's static build. */
import { createReadStream, statSync } from 'node:fs';
import http from 'node:http';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { listenOnLoopback, LOOPBACK_HOST } from './network';
import { PREVIEW_BUILD_DIRECTORY } from './paths';
import { CORS_HEADERS, type PinnedProxy, readFingerprint, startPinnedProxy } from './pinned-proxy';

export interface PreviewGateway {
  url: string;
  close: () => void;
}

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
};

/** The gateway reaches boxes on this machine only, so it resolves no name and leaves no host. */
function getLocalPort(address: string): number {
  const { hostname, port } = new URL(`tcp://${address}`);
  const ownAddresses = Object.values(networkInterfaces()).flat();
  if (!ownAddresses.some((entry) => entry?.address === hostname)) {
    throw new Error(`address ${address} is not on this machine.`);
  }
  return Number(port);
}

function sendStaticFile(pathname: string, response: http.ServerResponse): void {
  const requestedPath = path.join(PREVIEW_BUILD_DIRECTORY, path.normalize(decodeURI(pathname)));
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const filePath = isFile ? requestedPath : path.join(PREVIEW_BUILD_DIRECTORY, 'index.html');
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.writeHead(200, { 'Content-Type': contentType });
  createReadStream(filePath)
    .on('error', () => response.destroy())
    .pipe(response);
}

export async function startPreviewGateway(): Promise<PreviewGateway> {
  const proxies = new Map<string, Promise<PinnedProxy>>();

  async function runCommand({ pathname, searchParams }: URL): Promise<string> {
    const port = getLocalPort(searchParams.get('address') ?? '');
    if (pathname === '/gateway/fingerprint') return readFingerprint(port);
    const fingerprint = searchParams.get('fingerprint') ?? '';
    const key = `${port}:${fingerprint}`;
    const proxy = proxies.get(key) ?? startPinnedProxy(port, fingerprint);
    proxies.set(key, proxy);
    return (await proxy).url;
  }

  const server = http.createServer((request, response) => {
    const url = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    if (!url.pathname.startsWith('/gateway/')) return sendStaticFile(url.pathname, response);
    runCommand(url).then(
      (result) => response.writeHead(200, CORS_HEADERS).end(result),
      (error) => response.writeHead(502, CORS_HEADERS).end(String(error)),
    );
  });

  return {
    url: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`,
    close() {
      server.close().closeAllConnections();
      proxies.forEach((proxy) => void proxy.then(({ close }) => close()));
    },
  };
}
