import { beforeEach, expect, test, vi } from 'vitest';

import { linkSource } from '../../src/platform/linkSource';

const system = vi.hoisted(() => ({ cachedUrl: null, emitUrl: null, emitAppState: null }));

vi.mock('expo-linking', () => ({
  getLinkingURL: () => system.cachedUrl,
  clearInitialURL: () => (system.cachedUrl = null),
  addEventListener: (_, listener) => (system.emitUrl = listener),
}));
vi.mock('react-native', () => ({
  AppState: { addEventListener: (_, listener) => (system.emitAppState = listener) },
}));

const LINK_URL = 'blebeacon://scenario/skip';
const listener = vi.fn();

beforeEach(() => void listener.mockClear());

test('reports the launch link once', () => {
  system.cachedUrl = LINK_URL;
  linkSource.onLink(listener);
  system.emitAppState('active');
  expect(listener.mock.calls).toEqual([[LINK_URL]]);
});

test('reports a link that resumes the app once', () => {
  linkSource.onLink(listener);
  system.cachedUrl = LINK_URL;
  system.emitUrl({ url: LINK_URL });
  system.emitAppState('active');
  expect(listener.mock.calls).toEqual([[LINK_URL]]);
});

test('reports a link that creates a new activity in a running process', () => {
  linkSource.onLink(listener);
  system.cachedUrl = LINK_URL;
  system.emitAppState('active');
  expect(listener.mock.calls).toEqual([[LINK_URL]]);
});
