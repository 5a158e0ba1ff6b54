import type { BeaconModule } from '../../../modules/beacon/BeaconModule';
import type { RegionMonitor, RegionSpec } from '../../core/monitoring/RegionMonitor';

/** Native converters read plain objects and arrays only, so a MobX proxy must not reach them. */
function copySpec(region: RegionSpec): RegionSpec {
  const { id, proximityUuid, major, minor, notifyEntry, notifyExit } = region;
  return { id, proximityUuid, major, minor, notifyEntry, notifyExit };
}

export function createRegionMonitor(
  nativeModule: BeaconModule,
  exitDelaySeconds: number,
): RegionMonitor {
  return {
    exitDelaySeconds,
    setRegions: (regions) => nativeModule.setRegions(regions.map(copySpec)),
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
