export { HelpScreen as default } from '../../../features/scan/help/HelpScreen';
