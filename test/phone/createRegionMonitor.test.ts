import { isObservable, observable } from 'mobx';
import { describe, expect, it, vi } from 'vitest';

import { createRegionMonitor } from '../../src/platform/phone/createRegionMonitor';
import { LOBBY_UUID } from '../support/testPlatform';
import { ScriptedModule } from './support/ScriptedModule';

const SPEC = {
  id: 'lobby',
  proximityUuid: LOBBY_UUID,
  major: 0,
  minor: null,
  notifyEntry: true,
  notifyExit: false,
};

describe('createRegionMonitor', () => {
  it('passes plain copies of the regions to native code', async () => {
    const setRegions = vi.fn();
    await createRegionMonitor({ setRegions }, 30).setRegions(
      observable([{ ...SPEC, deleted: false }]),
    );
    expect(setRegions).toHaveBeenCalledWith([SPEC]);
    expect(isObservable(setRegions.mock.lastCall[0][0])).toBe(false);
  });

  it('reports native changes until the listener unsubscribes', () => {
    const nativeModule = new ScriptedModule();
    const listener = vi.fn();
    const unsubscribe = createRegionMonitor(nativeModule, 30).onChange(listener);
    nativeModule.emit('onMonitorChange');
    unsubscribe();
    nativeModule.emit('onMonitorChange');
    expect(listener).toHaveBeenCalledOnce();
  });
});
