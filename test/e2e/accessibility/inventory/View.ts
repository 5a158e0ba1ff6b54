import type { Locator } from '@playwright/test';

import { getButton } from '../../beaconFlows';
import type { TestDevice } from '../../support/TestDevice';
import type { TestLab } from '../../support/TestLab';
import type { User } from '../../support/user';

export interface Session {
  readonly lab: TestLab;
  readonly user: User;
  readonly device: TestDevice;
}

/** A function, or the name of a button to press. */
export type Action = string | RegExp | ((session: Session) => unknown);

/** One state of a screen or of a dialog. */
export interface View {
  readonly name: string;
  /** The route's path in src/app, without groups and "/index". */
  readonly route?: string;
  /** The name of the source file that opens the dialog. */
  readonly dialog?: string;
  /** They lead to this view from the previous one in the list. */
  readonly actions: readonly Action[];
  /** Text that is visible once the view is open. */
  readonly text: string | RegExp;
}

export async function runAction(session: Session, action: Action) {
  if (typeof action === 'function') await action(session);
  else await session.user.activate(getButton(session.device, action));
}

export function pressControl(role: Parameters<Locator['getByRole']>[0], name: string): Action {
  return ({ user, device }) => user.activate(device.page.getByRole(role, { name }));
}

export function fillField(name: string, text: string): Action {
  return ({ user, device }) =>
    user.type(device.page.getByRole('textbox', { name, exact: true }), text);
}

/** Changes the address as the browser's history does, without loading the app again. */
export function openPath(path: string): Action {
  return ({ device }) =>
    device.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
}
