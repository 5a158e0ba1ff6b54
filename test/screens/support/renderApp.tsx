import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';

import type { AppServices } from '../../../src/core/createAppServices';
import { ServicesContext } from '../../../src/features/shell/useServices';
import { ThemeProvider } from '../../../src/ui';

export const TABLET_WINDOW = { width: 1180, height: 820 };
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** A string outside <Text> is an error on a phone, but the test renderer accepts it. */
function listStringsOutsideText(node): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listStringsOutsideText);
  return node && node.type !== 'Text' ? listStringsOutsideText(node.children) : [];
}

/** Runs the timers that are due within `durationMs`, and the renders that they cause. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
}

/** Renders the real route tree at `initialUrl`. `renderRouter` switches jest to fake timers. */
export async function renderApp(
  services: AppServices,
  initialUrl: string,
  window: Partial<typeof PHONE_WINDOW> = {},
) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...window } });
  const result = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }: { children: ReactNode }) => (
      <ThemeProvider theme="light">
        <ServicesContext value={services}>{children}</ServicesContext>
      </ThemeProvider>
    ),
  });
  await advanceTime();
  return result;
}
