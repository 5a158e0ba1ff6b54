export { StepEditorScreen as default } from '../../../../../../features/scenarios/StepEditorScreen';
