export { TargetsScreen as default } from '../../../features/scan/targets/TargetsScreen';
