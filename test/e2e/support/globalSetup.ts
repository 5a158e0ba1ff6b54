export { prepareLabApp as default } from './labApp';
