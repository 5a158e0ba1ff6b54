export { ScanLayout as default } from '../../../features/scan/ScanRoutes';
