export { PermissionScreen as default } from '../../features/permissions/PermissionScreen';
