export { MonitoringLayout as default } from '../../../features/monitoring/MonitoringLayout';
