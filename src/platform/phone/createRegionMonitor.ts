import type { BeaconModule } from '../../../modules/beacon/BeaconModule';
import { createRegionSpec, type RegionMonitor } from '../../core/monitoring/RegionMonitor';

export function createRegionMonitor(
  nativeModule: BeaconModule,
  exitDelaySeconds: number,
): RegionMonitor {
  return {
    exitDelaySeconds,
    // Native converters read plain objects and arrays only, so a MobX proxy must not reach them.
    setRegions: (regions) => nativeModule.setRegions(regions.map(createRegionSpec)),
    getRegionStatuses: () => nativeModule.getRegionStatuses(),
    getQueuedEvents: () => nativeModule.getQueuedEvents(),
    acknowledgeEvents: (eventIds) => nativeModule.acknowledgeEvents([...eventIds]),
    takeTappedEventId: () => nativeModule.takeTappedEventId(),
    onChange(listener) {
      const subscription = nativeModule.addListener('onMonitorChange', listener);
      return () => subscription.remove();
    },
  };
}
