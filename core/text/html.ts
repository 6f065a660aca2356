export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Renders what a user typed: escaped, and isolated so that it keeps its own direction. */
export function renderUserText(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}
