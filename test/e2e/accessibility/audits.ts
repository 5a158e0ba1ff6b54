import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { PALETTES } from '../../../src/ui/theme/palettes';
import { findLayoutFaults } from './findLayoutFaults';

const DEFAULT_FONT_SIZE = 16;

function waitForRender(page: Page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Runs axe with its default rules on the whole document. */
export async function findAxeViolations(page: Page) {
  if (await page.evaluate('!window.axe')) await page.evaluate(axe.source);
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run({ resultTypes: ['violations'], selectors: false }).then((results) => results.violations)`,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Changes the system's theme, and waits until the app has followed it. */
export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await waitForRender(page);
  const [red, green, blue] = Buffer.from(PALETTES[colorScheme].background.slice(1), 'hex');
  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    `rgb(${red}, ${green}, ${blue})`,
  );
}

/** Changes the browser's "Font size" setting, which leaves the zoom alone. */
export async function doubleDefaultFontSize(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 2 * DEFAULT_FONT_SIZE } });
}

/** Returns the distinct ratios of each visible text's size to its size at the default setting. */
export function listTextScales(page: Page) {
  return page.evaluate((defaultFontSize) => {
    const hasText = (element) => [...element.childNodes].some((node) => node instanceof Text);
    const elements = [...document.body.querySelectorAll('*')].filter(
      (element) =>
        element.checkVisibility() &&
        (hasText(element) || element.matches('textarea, input:not([type=range])')),
    );
    const listFontSizes = () =>
      elements.map((element) => parseFloat(getComputedStyle(element).fontSize));

    const fontSizes = listFontSizes();
    document.documentElement.style.fontSize = `${defaultFontSize}px`;
    const defaultSizes = listFontSizes();
    document.documentElement.style.fontSize = '';
    return [...new Set(fontSizes.map((fontSize, index) => fontSize / defaultSizes[index]))];
  }, DEFAULT_FONT_SIZE);
}

/** Also checks the end of each scrollable area, since a list renders only the rows near the viewport. */
export async function listLayoutFaults(page: Page) {
  await waitForRender(page);
  const faults = await page.evaluate(findLayoutFaults);

  const restoreOffsets = await page.evaluateHandle(() => {
    const scrollers = [...document.querySelectorAll('div')].filter(
      (element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto',
    );
    const offsets = scrollers.map(({ scrollTop }) => scrollTop);
    for (const scroller of scrollers) scroller.scrollTop = scroller.scrollHeight;
    return () => scrollers.forEach((scroller, index) => (scroller.scrollTop = offsets[index]));
  });
  await waitForRender(page);
  faults.push(...(await page.evaluate(findLayoutFaults)));
  await restoreOffsets.evaluate((restore) => restore());
  return faults;
}
