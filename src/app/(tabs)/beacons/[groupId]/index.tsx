export { GroupDetailScreen as default } from '../../../../features/groups/GroupDetailScreen';
