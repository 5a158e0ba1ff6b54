import { expect } from '@playwright/test';

import type { Scenario } from '../../src/core/scenario/model';
import { serializeScenarioFile } from '../../src/core/scenario/scenarioFile';
import { getButton, getRow, openImportFile } from './beaconFlows';
import type { TestDevice } from './support/TestDevice';
import type { User } from './support/user';

/** From the groups list to the imported scenario's screen. */
export async function importScenario(user: User, device: TestDevice, scenario: Scenario) {
  await user.activate(getRow(device, 'Scenarios'));
  await user.activate(getButton(device, 'Import scenario'));
  await openImportFile(user, device, serializeScenarioFile(scenario));
  await user.activate(getButton(device, 'Add scenario'));
  await expect(getButton(device, 'Play')).toBeVisible();
}
