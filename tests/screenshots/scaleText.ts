import type { Page } from '@playwright/test';

/**
 * Simulates the phone's text size setting, which the preview lacks, and returns the function that
 * undoes it. It ignores `maxFontSizeMultiplier`, so capped text is larger here than on a phone.
 */
export async function scaleText(page: Page, scale: number): Promise<() => Promise<void>> {
  const styleElement = await page.evaluateHandle((factor) => {
    const rules = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')]
      .filter((element) => !/ionicons/i.test(getComputedStyle(element).fontFamily))
      .map((element, index) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.dataset.textIndex = String(index);
        return `[data-text-index="${index}"] {
          font-size: calc(${fontSize} * ${factor}) !important;
          line-height: calc(${lineHeight} * ${factor}) !important;
        }`;
      });
    const style = document.createElement('style');
    style.textContent = rules.join('\n');
    return document.head.appendChild(style);
  }, scale);

  return () => styleElement.evaluate((style) => style.remove());
}
