import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytes } from 'expo-crypto';
import nacl from 'tweetnacl';

// Hermes has no crypto.getRandomValues, which tweetnacl otherwise looks for.
nacl.setPRNG((output, length) => output.set(getRandomBytes(length)));

const { nonceLength, keyLength, overheadLength } = nacl.secretbox;

/** Returns 32 random bytes in hexadecimal. */
export function createSecret(): string {
  const bytes = nacl.randomBytes(keyLength);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function decodeKey(key: string): Uint8Array {
  return Uint8Array.from(key.match(/../g) ?? [], (pair) => parseInt(pair, 16));
}

export function hashText(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}

/** Returns the nonce followed by the secretbox. */
export function encryptText(text: string, key: string): Uint8Array {
  const nonce = nacl.randomBytes(nonceLength);
  const plaintext = new Uint8Array(new TextEncoder().encode(text));
  const box = nacl.secretbox(plaintext, nonce, decodeKey(key));
  const content = new Uint8Array(nonceLength + box.length);
  content.set(nonce);
  content.set(box, nonceLength);
  return content;
}

/** Returns null if content is damaged or was encrypted with another key. */
export function decryptText(content: Uint8Array, key: string): string | null {
  if (content.length < nonceLength + overheadLength) return null;
  const nonce = content.subarray(0, nonceLength);
  const plaintext = nacl.secretbox.open(content.subarray(nonceLength), nonce, decodeKey(key));
  return plaintext && new TextDecoder().decode(plaintext);
}
