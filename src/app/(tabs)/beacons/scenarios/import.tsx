export { ScenarioImportScreen as default } from '../../../../features/scenarios/ScenarioImportScreen';
