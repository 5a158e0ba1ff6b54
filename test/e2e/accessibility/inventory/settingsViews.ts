import type { PushResult } from '../../../../src/core/sync/protocol';
import type { SyncRow } from '../../../../src/core/sync/syncRow';
import { LONG_GROUP } from './sampleGroups';
import { fillField, runAction, type Action, type Session, type View } from './View';

const ACCOUNT_ROUTE = '/settings/account';
const BROADCAST_LINK = `blebeacon://broadcast/start?uuid=${LONG_GROUP.proximityUuid}&major=1&minor=7`;

/** From the sign-in form to the filled-in code field. */
function enterCode(email: string): Action {
  return async (session) => {
    await runAction(session, fillField('E-mail address', email));
    const code = await session.lab.receiveCode(() => runAction(session, 'Send code'));
    await runAction(session, fillField('Code', code));
  };
}

/** Rejects every row, but supersedes one beacon with the minor of another in its group. */
function createPushResult(row: SyncRow): PushResult {
  const { id, updatedAt } = row;
  const [firstBeacon, secondBeacon] = LONG_GROUP.beacons;
  if (row.table !== 'beacon_configs' || row.label !== secondBeacon.label) {
    return { id, status: 'rejected', reason: 'The account is full' };
  }
  const duplicateRow = { ...row, minor: firstBeacon.minor, updatedAt: updatedAt + 1 };
  return { id, status: 'superseded', row: duplicateRow };
}

function interceptPushes({ device }: Session) {
  return device.page.route('**/v1/sync/push', (route) => {
    const results = route.request().postDataJSON().rows.map(createPushResult);
    return route.fulfill({ json: { results, serverTime: Date.now() } });
  });
}

export const SETTINGS_VIEWS: View[] = [
  {
    name: 'settings',
    route: '/settings',
    // A relaunch unmounts the four hidden tabs, which would double the cost of every later audit.
    actions: [({ device }) => device.relaunch('/settings')],
    text: 'Path-loss exponent',
  },
  { name: 'sign-in', route: ACCOUNT_ROUTE, actions: [/^Sign in, /], text: 'Server address' },
  {
    name: 'sign-in code',
    route: ACCOUNT_ROUTE,
    actions: [enterCode('beacon.testing.department@example.com')],
    text: 'A code was sent',
  },
  {
    name: 'account',
    route: ACCOUNT_ROUTE,
    actions: [interceptPushes, 'Sign in'],
    text: 'See what the server refused',
  },
  {
    name: 'rejected rows',
    dialog: 'RejectedRowsDialog',
    actions: [/^Items not synced/],
    text: 'These stay on this device',
  },
  {
    name: 'delete account',
    dialog: 'AccountOverview',
    actions: ['Close', 'Delete account'],
    text: 'Delete your account?',
  },
  { name: 'deletion code', route: ACCOUNT_ROUTE, actions: ['Send code'], text: 'A code was sent' },
  {
    name: 'switch account',
    route: ACCOUNT_ROUTE,
    actions: ['Cancel', 'Sign out', enterCode('other@example.com'), 'Sign in'],
    text: 'Switch account',
  },
  { name: 'replace data', route: ACCOUNT_ROUTE, actions: ['Replace…'], text: 'Replace data' },
  {
    name: 'link confirmation',
    route: '/settings',
    actions: ['Back', 'Back', ({ device }) => device.openLink(BROADCAST_LINK)],
    text: 'from a link?',
  },
];
