declare global {
  interface Window {
    /** Ends the current page or video, and resolves once the next one has started. */
    endCurrentPage: () => Promise<void>;
    /** Differs between any two pages of one cycle. */
    getPageName: () => string;
  }
}

/** Runs in the page. A timer with one of heldDelaysMs then fires only through endCurrentPage. */
export function installRotationControl(heldDelaysMs: number[]): void {
  const { setTimeout: setNativeTimeout, clearTimeout: clearNativeTimeout } = window;
  let heldTimer: { id: unknown; callback: () => void } | undefined;

  Object.assign(window, {
    setTimeout(callback: () => void, delayMs: number) {
      if (!heldDelaysMs.includes(delayMs)) return setNativeTimeout(callback, delayMs);
      heldTimer = { id: setNativeTimeout(() => undefined), callback };
      return heldTimer.id;
    },
    clearTimeout(id: number) {
      if (id === heldTimer?.id) heldTimer = undefined;
      clearNativeTimeout(id);
    },
    async endCurrentPage() {
      const findCurrent = () => document.querySelector('video, iframe') ?? heldTimer;
      const waitForOther = async (previous: unknown) => {
        while (!findCurrent() || findCurrent() === previous)
          await new Promise<void>((resolve) => setNativeTimeout(resolve));
        return findCurrent()!;
      };
      const current = await waitForOther(undefined);
      if (current instanceof Element) current.dispatchEvent(new Event('ended'));
      else current.callback();
      await waitForOther(current);
    },
    getPageName() {
      const parts = ['article header', 'article > p'].map(
        (selector) => document.querySelector(selector)?.textContent,
      );
      return [document.documentElement.dataset.previewTitle, ...parts].join('|');
    },
  });
}
