import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { GALLERY, SIZES, type Device } from './views';

const QUIET_MS = 150;
const LONGEST_PAGE = 2400;

/** Resolves once the page has stopped changing and its pictures have arrived. */
export const settle = (page: Page) =>
  page.evaluate(async (quiet) => {
    await new Promise((resolve) => {
      let timer = setTimeout(resolve, quiet);
      new MutationObserver(() => {
        clearTimeout(timer);
        timer = setTimeout(resolve, quiet);
      }).observe(document.body, { subtree: true, childList: true, attributes: true });
      // A spinner or a countdown never rests.
      setTimeout(resolve, 20 * quiet);
    });
    await Promise.allSettled([...document.images].map((image) => image.decode()));
  }, QUIET_MS);

/** Words and controls that cross a side of the window, other than in a row made to scroll. */
const overflowing = (page: Page) =>
  page.locator('[dir=auto], button, input, textarea').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        if (width === 0 || (left > -1 && right < innerWidth + 1)) return false;
        for (let above = element.parentElement; above; above = above.parentElement) {
          if (above.ariaHidden === 'true' || getComputedStyle(above).overflowX === 'auto')
            return false;
        }
        return true;
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );

const heightBelowFold = (page: Page) =>
  page.locator('div').evaluateAll((elements) =>
    Math.max(
      0,
      ...elements
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .filter(
          (element) => !document.querySelector('[role=dialog]') || element.closest('[role=dialog]'),
        )
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );

async function seriousFindings(page: Page, rules?: string[]) {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (rules ? axe.withRules(rules) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Photographs and inspects the page in both color schemes and at each size, then puts it back. */
export async function photograph(page: Page, device: Device, name: string) {
  const [usual] = SIZES[device];
  const save = async (view: string) => {
    await settle(page);
    await page.screenshot({ path: path.join(GALLERY, view, `${name}.png`) });
  };

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const size of SIZES[device].toReversed()) {
      await page.setViewportSize(size);
      await save(`${colorScheme}-${size.width}`);
      expect.soft(await overflowing(page), `${name} at ${size.width} wide`).toEqual([]);
    }
    const rules = colorScheme === 'dark' ? ['color-contrast'] : undefined;
    expect.soft(await seriousFindings(page, rules), `axe on ${name}, ${colorScheme}`).toEqual([]);
  }

  const more = await heightBelowFold(page);
  if (more > 0) {
    await page.setViewportSize({ ...usual, height: Math.min(usual.height + more, LONGEST_PAGE) });
    await save(`whole-${usual.width}`);
    await page.setViewportSize(usual);
  }
}
