import type { Page } from '@playwright/test';

/** Scales text as a phone's text size setting does, up to each Text's own cap. */
export async function simulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript((systemScale) => {
    // The preview reports this as the window's fontScale.
    Object.assign(window, { simulatedFontScale: systemScale });

    // react-native-web drops the scaling props, so they are read from the React tree.
    function getMaxScale(element: HTMLElement) {
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      if (!fiber || fiber.memoizedProps.allowFontScaling === false) return 1;
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }

    function scaleNewText() {
      const selector = '[style*="font-size"]:not([style*="font-size: calc"])';
      for (const element of document.querySelectorAll<HTMLElement>(selector)) {
        const scale = Math.min(systemScale, getMaxScale(element));
        const { style } = element;
        style.fontSize = `calc(${style.fontSize} * ${scale})`;
        if (style.lineHeight) style.lineHeight = `calc(${style.lineHeight} * ${scale})`;
      }
    }

    new MutationObserver(scaleNewText).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
