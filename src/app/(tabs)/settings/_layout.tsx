export { StackLayout as default } from '../../../ui';
