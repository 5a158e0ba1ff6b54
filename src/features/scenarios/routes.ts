export const SCENARIOS_HREF = '/beacons/scenarios';

export function getScenarioHref(scenarioId: string): string {
  return `${SCENARIOS_HREF}/${scenarioId}`;
}

export function getStepHref(scenarioId: string, stepNumber: number | 'new'): string {
  return `${getScenarioHref(scenarioId)}/steps/${stepNumber}`;
}
