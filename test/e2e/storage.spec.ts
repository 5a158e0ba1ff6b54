import { createGroup, getButton, getField, getHeading, getMessages, getRow } from './beaconFlows';
import { expect, test } from './support/fixtures';
import type { TestDevice } from './support/TestDevice';

/** Aborts every IndexedDB write, as a full disk does. Returns the function that ends the failure. */
async function abortWrites({ page }: TestDevice) {
  const restoreWrites = await page.evaluateHandle(() => {
    const { abort, commit } = IDBTransaction.prototype;
    IDBTransaction.prototype.commit = abort;
    return () => void (IDBTransaction.prototype.commit = commit);
  });
  return () => restoreWrites.evaluate((restore) => restore());
}

test('an edit survives a reload in the instant after the screen confirms it', async ({
  lab,
  user,
}) => {
  const device = await lab.openDevice({ name: 'A' });
  await user.activate(getButton(device, 'New group'));
  await user.type(getField(device, 'Name'), 'Atrium');
  await user.activate(getButton(device, 'Generate'));
  await device.page.evaluate(() => {
    const observer = new MutationObserver(() => {
      const headings = [...document.querySelectorAll('h1')];
      if (!headings.some(({ textContent }) => textContent === 'Atrium')) return;
      observer.disconnect();
      location.replace('/beacons');
    });
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
  });

  await Promise.all([device.page.waitForEvent('load'), user.activate(getButton(device, 'Save'))]);

  await expect(getRow(device, 'Atrium')).toBeVisible();
});

test('a second tab says why it waits, and continues with the edits of the first', async ({
  lab,
  user,
}) => {
  const device = await lab.openDevice({ name: 'A' });
  const secondTab = { page: await device.page.context().newPage() };
  await secondTab.page.goto('/?device=A&kind=android');
  await expect(getHeading(secondTab, 'The app is open in another tab or window')).toBeVisible();

  await createGroup(user, device);
  await device.page.close();

  await expect(getRow(secondTab, 'Lobby test')).toBeVisible();
});

test('a failed IndexedDB write is shown, keeps the typed text and changes nothing', async ({
  lab,
  user,
}) => {
  const device = await lab.openDevice({ name: 'A', kind: 'desktop' });
  await createGroup(user, device);
  await user.activate(getButton(device, 'Edit group'));
  await user.type(getField(device, 'Name'), 'Atrium');
  const restoreWrites = await abortWrites(device);

  await user.activate(getButton(device, 'Save'));

  await expect(getMessages(device).getByRole('alert')).toContainText('Could not save');
  await expect(getField(device, 'Name')).toHaveValue('Atrium');
  await expect(getRow(device, 'Lobby test')).toBeVisible();

  // A later successful write must not carry the failed edit along.
  await restoreWrites();
  await user.activate(getButton(device, 'Back'));
  await user.activate(getButton(device, 'Discard'));
  await createGroup(user, device, { name: 'Garage', proximityUuid: '1'.repeat(32) });
  await device.relaunch('/beacons');
  await expect(getRow(device, 'Garage')).toBeVisible();
  await expect(getRow(device, 'Lobby test')).toBeVisible();
});

test('a failed IndexedDB read at launch is shown, and the library is intact afterwards', async ({
  lab,
  user,
}) => {
  const device = await lab.openDevice({ name: 'A', kind: 'desktop' });
  await createGroup(user, device);
  lab.allowConsoleError(/aborted|WatermelonDB|driver is not set up/);
  await device.page.addInitScript(() => {
    if (sessionStorage.hasAbortedRead) return;
    sessionStorage.hasAbortedRead = true;
    const { getAll } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAll = function () {
      const request = getAll.call(this);
      this.transaction.abort();
      return request;
    };
  });

  await device.page.reload();
  await expect(getHeading(device, 'The app could not start')).toBeVisible();
  await user.activate(getButton(device, 'Try again'));

  await expect(getRow(device, 'Lobby test')).toBeVisible();
});
