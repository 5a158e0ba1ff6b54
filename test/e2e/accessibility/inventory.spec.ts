import { readdirSync, readFileSync } from 'node:fs';
import { join, parse, resolve, sep } from 'node:path';

import { expect, test } from '@playwright/test';

import { findAxeViolations } from './audits';
import { findLayoutFaults } from './findLayoutFaults';
import { PHONE_VIEWS } from './inventory';

const SOURCE_DIRECTORY = resolve(__dirname, '../../../src');
/** Layouts, the link handler and the redirect at "/". */
const NON_SCREEN_FILE = /_layout|\+native-intent|^index/;
const DIALOG_USE = /<Dialog\b|\buseConfirm\(\)/;

function listSourceFiles(directory: string) {
  return readdirSync(join(SOURCE_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => path.replaceAll(sep, '/'));
}

test('the inventory has a view for every route', () => {
  const routes = listSourceFiles('app')
    .filter((path) => !NON_SCREEN_FILE.test(path))
    .map((path) => `/${path}`.replace(/\/\(\w+\)|\/index|\.tsx$/g, ''));

  expect(new Set(PHONE_VIEWS.flatMap(({ route }) => route ?? []))).toEqual(new Set(routes));
});

test('the inventory has a view for every file that opens a dialog', () => {
  const fileNames = listSourceFiles('.')
    .filter((path) => DIALOG_USE.test(readFileSync(join(SOURCE_DIRECTORY, path), 'utf8')))
    .map((path) => parse(path).name)
    .filter((name) => name !== 'ConfirmProvider');

  expect(new Set(PHONE_VIEWS.flatMap(({ dialog }) => dialog ?? []))).toEqual(new Set(fileNames));
});

test('the layout audit reports each kind of fault', async ({ page }) => {
  await page.setContent(`
    <p style="width: 20px; overflow: hidden">Truncated</p>
    <p>Below <span style="position: absolute; left: 8px">Above</span></p>
    <button style="width: 43px; height: 44px" aria-label="Narrow"></button>
    <button style="position: fixed; top: 100%; width: 44px; height: 44px" aria-label="Outside"></button>
  `);

  expect(await page.evaluate(findLayoutFaults)).toEqual([
    { kind: 'clipped', name: 'Truncated' },
    { kind: 'overlapping', name: 'Above' },
    { kind: 'too-small', name: 'Narrow' },
    { kind: 'unreachable', name: 'Outside' },
  ]);
});

test('the axe audit reports low contrast', async ({ page }) => {
  await page.setContent('<p style="color: #bbb">Faint text</p>');

  expect(await findAxeViolations(page)).toContainEqual(expect.stringMatching(/^color-contrast/));
});
