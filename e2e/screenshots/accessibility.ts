/**
 * Runs in the app preview, so it uses nothing from outside its body. Lists unnamed or small
 * controls, text with a contrast under 4.5 on a plain background, and text that is clipped,
 * truncated or broken inside a word.
 */
export function findAccessibilityFaults(): string[] {
  const MIN_TARGET_SIZE = 44;
  const MIN_CONTRAST = 4.5;
  const TOLERANCE_PX = 3;
  // A list may show only the start of a long text, and a link may not fit on any line.
  const MIN_EXCERPT_LENGTH = 80;
  const MAX_WORD_LENGTH = 24;
  const CONTROLS =
    '[role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider], input, textarea';

  const isVisible = (element: Element) => element.checkVisibility({ opacityProperty: true });
  const isExposed = (element: Element) =>
    isVisible(element) && !element.closest('[aria-hidden=true]');
  // A switch row hides its text from screen readers only, because the switch carries the label.
  const isReadable = (text: Element) =>
    isExposed(text) || (isVisible(text) && !text.ariaHidden && text.closest('[role=switch]'));
  const parseColor = (color: string) => (color.match(/[\d.]+/g) ?? []).map(Number);

  function getLuminance(color: number[]): number {
    const [red = 0, green = 0, blue = 0] = color.map((channel) =>
      channel <= 10 ? channel / 3294.6 : ((channel / 255 + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  /** Returns null over a gradient or a translucent layer, where the colour is not one value. */
  function findBackground(element: Element | null): number[] | null {
    if (!element) return null;
    const { backgroundColor, backgroundImage } = getComputedStyle(element);
    const color = parseColor(backgroundColor);
    if (backgroundImage !== 'none') return null;
    if (color[3] === 0) return findBackground(element.parentElement);
    return color.length === 3 ? color : null;
  }

  /** True if box leaves an ancestor that hides its overflow, up to the nearest scroll view. */
  function isClipped(box: DOMRect, ancestor: Element | null): boolean {
    if (!ancestor) return false;
    const { overflowX, overflowY } = getComputedStyle(ancestor);
    const { left, right, top, bottom } = ancestor.getBoundingClientRect();
    const excessX = overflowX === 'hidden' ? Math.max(left - box.left, box.right - right) : 0;
    const excessY = overflowY === 'hidden' ? Math.max(top - box.top, box.bottom - bottom) : 0;
    if (Math.max(excessX, excessY) > TOLERANCE_PX) return true;
    return overflowX !== 'auto' && overflowY !== 'auto' && isClipped(box, ancestor.parentElement);
  }

  function isTruncated(text: Element): boolean {
    const { textOverflow, lineHeight } = getComputedStyle(text);
    const hasHiddenLine = text.scrollHeight - text.clientHeight > parseFloat(lineHeight) / 2;
    return textOverflow === 'ellipsis' && (text.scrollWidth > text.clientWidth || hasHiddenLine);
  }

  function listBrokenWords(text: Element): string[] {
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of node.textContent!.matchAll(/[\p{L}\p{M}\d.,:]+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const tops = [...range.getClientRects()].filter(({ width }) => width).map(({ top }) => top);
        const lineDistance = Math.max(...tops) - Math.min(...tops);
        if (lineDistance > TOLERANCE_PX && word.length <= MAX_WORD_LENGTH) brokenWords.push(word);
      }
    }
    return brokenWords;
  }

  const faults: string[] = [];
  for (const control of [...document.querySelectorAll(CONTROLS)].filter(isExposed)) {
    const name =
      control.ariaLabel ??
      control.querySelector('img')?.alt ??
      control.textContent?.replace(/[\uE000-\uF8FF]/g, '');
    const { width, height } = control.getBoundingClientRect();
    // The preview's own stand-ins are plain inputs without a class.
    if (!control.className) continue;
    if (!name?.trim() && !control.textContent?.match(/[\p{L}\d]/u))
      faults.push(`unnamed ${control.role ?? control.tagName}`);
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE)
      faults.push(`${Math.round(width)} x ${Math.round(height)} target "${name}"`);
  }
  for (const text of [...document.querySelectorAll('div[dir=auto], h1')].filter(isReadable)) {
    if (!text.textContent?.trim()) continue;
    if (isClipped(text.getBoundingClientRect(), text.parentElement))
      faults.push(`clipped text "${text.textContent}"`);
    if (isTruncated(text) && text.textContent.length < MIN_EXCERPT_LENGTH)
      faults.push(`truncated text "${text.textContent}"`);
    faults.push(...listBrokenWords(text).map((word) => `broken word "${word}"`));
    const background = findBackground(text);
    if (!background || text.closest('[aria-disabled=true]')) continue;
    const luminances = [
      getLuminance(background),
      getLuminance(parseColor(getComputedStyle(text).color)),
    ];
    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    if (contrast < MIN_CONTRAST)
      faults.push(`contrast ${contrast.toFixed(1)} of "${text.textContent}"`);
  }
  return [...new Set(faults)];
}
