export { CalibrationScreen as default } from '../../../features/scan/calibration/CalibrationScreen';
