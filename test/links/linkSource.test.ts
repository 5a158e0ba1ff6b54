import { beforeEach, expect, test, vi } from 'vitest';

import { linkSource } from '../../src/platform/linkSource';

const expoLinking = vi.hoisted(() => ({ cachedUrl: null, emitUrl: null }));

vi.mock('expo-linking', () => ({
  getLinkingURL: () => expoLinking.cachedUrl,
  clearInitialURL: () => (expoLinking.cachedUrl = null),
  addEventListener: (_, listener) => (expoLinking.emitUrl = listener),
}));

const LINK_URL = 'blebeacon://scenario/skip';

function collectUrls() {
  const urls = [];
  linkSource.onLink((url) => urls.push(url));
  return urls;
}

function openLink() {
  expoLinking.cachedUrl = LINK_URL;
  expoLinking.emitUrl?.({ url: LINK_URL });
}

beforeEach(() => void Object.assign(expoLinking, { cachedUrl: null, emitUrl: null }));

test('reports the link that launched the app', () => {
  openLink();
  expect(collectUrls()).toEqual([LINK_URL]);
});

test('reports a link each time it is opened', () => {
  const urls = collectUrls();
  openLink();
  openLink();
  expect(urls).toEqual([LINK_URL, LINK_URL]);
});

test('does not report a link again after a JavaScript reload', () => {
  collectUrls();
  openLink();
  expect(collectUrls()).toEqual([]);
});
