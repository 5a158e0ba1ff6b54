export { ScenarioListScreen as default } from '../../../../features/scenarios/ScenarioListScreen';
