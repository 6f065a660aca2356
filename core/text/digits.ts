/** Replaces Arabic-Indic and Persian digits, which an Arabic keyboard types, with ASCII digits. */
export function normalizeDigits(text: string): string {
  // Both blocks start at a multiple of 16, so the low four bits are the digit's value.
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}
