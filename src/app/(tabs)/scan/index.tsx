export { ScanIndexScreen as default } from '../../../features/scan/ScanRoutes';
