import { describe, expect, it } from 'vitest';

import { findBlocker } from '../../src/core/radio/blockers';
import { READY_STATUS } from '../../src/core/radio/Radio';
import { createTestServices } from '../support/testServices';

describe('findBlocker', () => {
  it.each([
    [{ bluetooth: 'off' }, 'broadcast', 'bluetooth-off'],
    [{ bluetooth: 'denied' }, 'scan', 'bluetooth-denied'],
    [{ bluetooth: 'unavailable' }, 'scan', 'bluetooth-unavailable'],
    [{ canAdvertise: false }, 'broadcast', 'advertising-unsupported'],
    [{ canAdvertise: false }, 'scan', null],
    [{ location: 'denied' }, 'broadcast', null],
    [{ location: 'denied' }, 'scan', 'location-denied'],
    [{ location: 'denied', isLocationServiceOn: false }, 'scan', 'location-service-off'],
    [{ isLocationPrecise: false }, 'scan', 'precise-location-off'],
    [{ location: 'when-in-use' }, 'scan', null],
    [{ location: 'when-in-use' }, 'monitor', 'always-location-denied'],
    [{ notifications: 'denied' }, 'monitor', 'notifications-denied'],
  ])('maps %j during %s to %s', (change, activity, expectedBlocker) => {
    expect(findBlocker({ ...READY_STATUS, ...change }, activity)).toBe(expectedBlocker);
  });
});

describe('RadioAccess', () => {
  it('requests no permission at launch', async () => {
    const { radio } = await createTestServices();
    expect(radio.accessRequestCount).toBe(0);
  });

  it('keeps a change that arrives during a request', async () => {
    const { access, radio } = await createTestServices();
    radio.setStatus({ bluetooth: 'off' });
    const request = access.requireAccess('broadcast');
    radio.setStatus({ bluetooth: 'on' });
    await request;
    expect(access.status.bluetooth).toBe('on');
  });

  it('reads the status again on return to the foreground', async () => {
    const { access, radio, lifecycle } = await createTestServices();
    lifecycle.setForeground(false);
    radio.status = { ...READY_STATUS, location: 'denied' };
    lifecycle.setForeground(true);
    await expect.poll(() => access.getBlocker('scan')).toBe('location-denied');
  });
});
