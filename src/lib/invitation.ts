import { normalizeDigits } from '@core/text/digits';

export const DEFAULT_BOX_ADDRESS = 'tabuh.local:8443';
const JOIN_CODE_LENGTH = 8;
export const RECOVERY_KEY_LENGTH = 24;
const DEFAULT_PORT = 8443;

export interface JoinTarget {
  code: string;
  fingerprint: string;
  /** The address to show comes first. */
  addresses: [string, ...string[]];
}

export function normalizeJoinCode(text: string): string {
  return normalizeDigits(text)
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase();
}

/** The recovery key is accepted wherever a join code is. */
export function isCompleteCode(code: string): boolean {
  return code.length === JOIN_CODE_LENGTH || code.length === RECOVERY_KEY_LENGTH;
}

/** Returns host:port, or null if text is not a host name or IPv4 address with an optional port. */
export function parseAddress(text: string): string | null {
  const match = /^(?:https?:\/\/)?([a-z0-9][a-z0-9.-]*)(?::(\d{1,5}))?\/?$/.exec(
    normalizeDigits(text).trim().toLowerCase(),
  );
  const port = Number(match?.[2] ?? DEFAULT_PORT);
  return match && port > 0 && port < 65_536 ? `${match[1]}:${port}` : null;
}

export function parseJoinParameters(parameters: Record<string, unknown>): JoinTarget | null {
  const readParameter = (name: string) => String(parameters[name] ?? '');
  const code = normalizeJoinCode(readParameter('code'));
  const fingerprint = readParameter('fingerprint').toLowerCase();
  const address = parseAddress(readParameter('address'));
  const mdnsAddress = parseAddress(readParameter('mdns'));
  if (!address || !isCompleteCode(code) || !/^[0-9a-f]{64}$/.test(fingerprint)) {
    return null;
  }
  return { code, fingerprint, addresses: mdnsAddress ? [address, mdnsAddress] : [address] };
}

/** Finds an invitation link in a QR code's content or in a whole pasted message. */
export function parseInvitation(text: string): JoinTarget | null {
  const query = /tabuh:\/\/join\?([\w%&=.:-]+)/.exec(text)?.[1];
  return query ? parseJoinParameters(Object.fromEntries(new URLSearchParams(query))) : null;
}
