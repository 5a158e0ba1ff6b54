export { ScenarioDetailsScreen as default } from '../../../../features/scenarios/ScenarioDetailsScreen';
