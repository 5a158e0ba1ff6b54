import type { Monitoring } from '../../core/monitoring/Monitoring';
import { useServices } from '../shell/useServices';

/** For descendants of `MonitoringLayout`, which renders none on a device that cannot monitor. */
export function useMonitoring(): Monitoring {
  const { monitoring } = useServices();
  if (!monitoring) throw new Error('useMonitoring requires a platform with a regionMonitor');
  return monitoring;
}
