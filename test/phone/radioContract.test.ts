import { vi } from 'vitest';

import { describeRadioContract, type RadioPair } from '../contracts/radioContract';
import { createAndroidPhone } from './support/createAndroidPhone';
import { createIphone } from './support/createIphone';

const REPORT_INTERVAL_MS = 1000;

async function createPair(createPhone): Promise<RadioPair> {
  vi.useFakeTimers();
  const sender = createPhone();
  const receiver = createPhone();
  setInterval(() => {
    const { advertisement } = sender.nativeModule;
    if (advertisement) receiver.receiveAdvertisement(advertisement);
  }, REPORT_INTERVAL_MS);

  return {
    sender: sender.radio,
    receiver: receiver.radio,
    setPowered: (radio, isPowered) =>
      (radio === sender.radio ? sender : receiver).setPowered(isPowered),
    advanceTime: (durationMs) => vi.advanceTimersByTimeAsync(durationMs),
    dispose: () => void vi.useRealTimers(),
  };
}

describeRadioContract('iOS adapters', () => createPair(createIphone));
describeRadioContract('Android adapters', () => createPair(createAndroidPhone));
