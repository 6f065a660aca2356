const FINGERPRINT_PREFIX_LENGTH = 16;

/** Formats a join code for reading aloud: 'K7M4 Q9XD'. */
export function formatCode(code: string): string {
  return (code.toUpperCase().match(/.{1,4}/g) ?? []).join(' ');
}

/** Formats the part of a certificate fingerprint that people compare between two screens. */
export function formatFingerprint(fingerprint: string): string {
  return formatCode(fingerprint.slice(0, FINGERPRINT_PREFIX_LENGTH));
}
