/**
 * Runs in the app preview, so it uses nothing from outside its body. Lists unnamed or small
 * controls, text with a contrast under 4.5 on a plain background, and text that leaves the screen.
 */
export function findAccessibilityFaults(): string[] {
  const MIN_TARGET_SIZE = 44;
  const MIN_CONTRAST = 4.5;
  const CONTROLS =
    '[role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider], input, textarea';

  const isExposed = (element: Element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true]');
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

  function isInHorizontalScroller(element: Element | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement))
    );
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
  for (const text of [...document.querySelectorAll('div[dir=auto], h1')].filter(isExposed)) {
    if (!text.textContent?.trim()) continue;
    const { left, right } = text.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(text))
      faults.push(`off-screen text "${text.textContent}"`);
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
