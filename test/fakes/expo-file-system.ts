/** Replaces expo-file-system with an in-memory one that refuses what the native modules refuse. */
import { posix } from 'node:path';

type Content = string | Uint8Array;

export const storedFiles = new Map<string, Content>();
const directories = new Set<string>();

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };
export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };
export const uploadTask = { uploadAsync: jest.fn(), release: jest.fn() };

const listEntries = () => [...directories, ...storedFiles.keys()];

function requireParent(uri: string): void {
  const parent = uri.slice(0, uri.lastIndexOf('/'));
  if (!directories.has(parent)) throw new Error(`The directory ${parent} does not exist.`);
}

class Entry {
  readonly uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    if (/[[\]|^]/.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
  }

  get exists() {
    return listEntries().includes(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    for (const uri of listEntries().filter((entry) => `${entry}/`.startsWith(`${this.uri}/`))) {
      storedFiles.delete(uri);
      directories.delete(uri);
    }
  }
}

export class Directory extends Entry {
  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists already.`);
    if (intermediates) directories.add(this.uri.slice(0, this.uri.lastIndexOf('/')));
    requireParent(this.uri);
    directories.add(this.uri);
  }
}

export class File extends Entry {
  get name() {
    return posix.basename(this.uri);
  }

  get extension() {
    return posix.extname(this.uri);
  }

  get size() {
    return storedFiles.get(this.uri)?.length ?? 0;
  }

  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    return storedFiles.get(this.uri)!;
  }

  async write(content: Content) {
    requireParent(this.uri);
    storedFiles.set(this.uri, content);
  }

  async move(destination: File) {
    if (destination.exists) throw new Error(`${destination.uri} exists already.`);
    await destination.write(await this.bytes());
    this.delete();
  }

  createUploadTask(_url: string, options: object) {
    return { ...uploadTask, uploadAsync: () => uploadTask.uploadAsync(options) };
  }
}

/** Stores content in the cache directory, as a picker or the PDF renderer does. */
export function addCachedFile(name: string, content: Content = 'content'): string {
  const uri = `${Paths.cache}/${name}`;
  storedFiles.set(uri, content);
  return uri;
}

export function resetFileSystem(): void {
  storedFiles.clear();
  directories.clear();
  Object.values(Paths).forEach((uri) => directories.add(uri));
}
