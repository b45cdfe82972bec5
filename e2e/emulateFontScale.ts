import type { Page } from "@playwright/test";

type Fiber = { return: Fiber | null; memoizedProps: { maxFontSizeMultiplier?: number } | null };

/**
 * Scales text as a phone does, which react-native-web does not. The limit of each text is a React prop that never
 * reaches the DOM, so it is read from the element's fiber. Open the app with the query fontScale too.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript((scale) => {
    const findScaleLimit = (element: HTMLElement) => {
      let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      return fiber?.memoizedProps?.maxFontSizeMultiplier;
    };
    const scaleTexts = () => {
      for (const element of document.querySelectorAll<HTMLElement>("[dir=auto]:not([data-scaled])")) {
        const limit = findScaleLimit(element);
        element.dataset.scaled = "true";
        if (limit === undefined || limit === 1) continue;
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * Math.min(scale, limit)}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * Math.min(scale, limit)}px`;
      }
    };
    new MutationObserver(scaleTexts).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
