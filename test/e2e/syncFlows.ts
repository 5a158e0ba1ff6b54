import { createDeployment } from '../sync/support/deployment';
import type { Inbox } from '../sync/support/Inbox';
import { getButton, getField, getHeading, getRow, openTab, type Device } from './beaconFlows';
import { expect, test as labTest } from './support/fixtures';
import type { User } from './support/user';

interface SyncServer {
  readonly url: string;
  readonly inbox: Inbox;
}

export const OWNER_EMAIL = 'owner@example.com';

/** Adds `syncServer`: the real server with its default limits, on PostgreSQL and SMTP. */
export const test = labTest.extend<{ syncServer: SyncServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  syncServer: async ({}, provide) => {
    const deployment = await createDeployment();
    try {
      await provide({ url: (await deployment.startServer()).url, inbox: deployment.inbox });
    } finally {
      await deployment.close();
    }
  },
});

export function getSyncStatus({ page }: Device, title: string) {
  return page.getByRole('status').and(page.getByText(title, { exact: true }));
}

/** From the sign-in form to the filled-in code field. */
export async function enterSignInCode(
  user: User,
  device: Device,
  server: SyncServer,
  email: string,
) {
  await user.type(getField(device, 'Server address'), server.url);
  await user.type(getField(device, 'E-mail address'), email);
  await user.activate(getButton(device, 'Send code'));
  await expect(getHeading(device, 'Enter the code')).toBeVisible();
  await user.type(getField(device, 'Code'), server.inbox.getLastCode(email));
}

/** From any tab to the account screen, once the first sync is complete. */
export async function signIn(user: User, device: Device, server: SyncServer) {
  await openTab(user, device, 'Settings');
  await user.activate(getRow(device, 'Sign in'));
  await enterSignInCode(user, device, server, OWNER_EMAIL);
  await user.activate(getButton(device, 'Sign in'));
  await expect(getSyncStatus(device, 'Synced')).toBeVisible();
}
