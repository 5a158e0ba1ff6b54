export { RegionEditorScreen as default } from '../../../features/monitoring/RegionEditorScreen';
