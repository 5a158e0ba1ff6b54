export { ReadingScreen as default } from '../../../features/scan/detail/ReadingScreen';
