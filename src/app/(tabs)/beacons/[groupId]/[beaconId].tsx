export { BeaconEditorScreen as default } from '../../../../features/beacons/BeaconEditorScreen';
