export { BeaconsHomeScreen as default } from '../../../features/groups/BeaconsHomeScreen';
