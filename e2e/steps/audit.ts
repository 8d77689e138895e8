import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function seriousIssues(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

/** Every text that is drawn, spoken or shown as a field's hint. */
export function shownTexts(page: Page): Promise<string[]> {
  return page
    .locator('body *:visible')
    .evaluateAll((elements) =>
      elements.flatMap((element) => [
        ...[...element.childNodes].filter((node) => node instanceof Text).map(({ data }) => data),
        ...['aria-label', 'placeholder'].flatMap((name) => element.getAttribute(name) ?? []),
      ]),
    );
}

/** Texts that overflow their box, split a word, or pass a side of the screen where nothing scrolls. */
export function clippedTexts(page: Page): Promise<string[]> {
  return page
    .locator('[dir="auto"]:visible:not([aria-hidden="true"], [aria-hidden="true"] *)')
    .evaluateAll((texts) => {
      const scrollsSideways = (element: Element | null): boolean =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
      const splitsWord = (node: Node): boolean =>
        node instanceof Text &&
        [...node.data.matchAll(/(?<!\S)\p{L}+(?=[.,]?(\s|$))/gu)].some(({ index, 0: word }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        });
      const isClipped = (text: Element): boolean => {
        const { left, right } = text.getBoundingClientRect();
        const losesLines =
          getComputedStyle(text).overflowY !== 'visible' &&
          text.scrollHeight > text.clientHeight + 2;
        const leavesScreen = (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
        const isTooWide = text.scrollWidth > text.clientWidth + 1;
        return isTooWide || losesLines || leavesScreen || [...text.childNodes].some(splitsWord);
      };
      return texts.filter(isClipped).flatMap(({ textContent }) => textContent || []);
    });
}
