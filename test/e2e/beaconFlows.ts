import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import type { BeaconInput } from '../../src/core/library/model';
import { serializeExportFile, type ExportedGroup } from '../../src/core/transfer/exportFile';
import { DOOR_BEACON, LOBBY_GROUP } from '../support/testPlatform';
import type { User } from './support/user';

export interface Device {
  readonly page: Page;
}

const GROUP_URL = /\/beacons\/([0-9a-f-]{36})$/i;

/** "Lobby test" with the beacons Door 1/7 and Till 1/8. */
export const LOBBY_EXPORT: ExportedGroup = {
  ...LOBBY_GROUP,
  beacons: [DOOR_BEACON, { ...DOOR_BEACON, label: 'Till', minor: 8 }],
};

export function getButton({ page }: Device, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField({ page }: Device, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getHeading({ page }: Device, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** The row of a group or of a beacon. */
export function getRow({ page }: Device, title: string) {
  return page.getByRole('button', { name: `${title}, ` });
}

export function getBroadcastSwitch({ page }: Device, label: string) {
  return page.getByRole('switch', { name: `Broadcast ${label}`, exact: true });
}

export function getOnAirBar({ page }: Device) {
  return page.getByRole('region', { name: 'On air' });
}

export function getMessages({ page }: Device) {
  return page.getByRole('region', { name: 'Messages' });
}

export function openTab(user: User, { page }: Device, name: string) {
  return user.activate(page.getByRole('tab', { name }));
}

/** Returns the ID of the open group from the URL, which changes later than the screen. */
export async function waitForGroupId({ page }: Device) {
  await expect(page).toHaveURL(GROUP_URL);
  return GROUP_URL.exec(page.url())[1];
}

/** From the groups list to the new group's detail. */
export async function createGroup(user: User, device: Device, group = LOBBY_GROUP) {
  await user.activate(getButton(device, 'New group'));
  await user.type(getField(device, 'Name'), group.name);
  await user.type(getField(device, 'UUID'), group.proximityUuid);
  await user.activate(getButton(device, 'Save'));
  await expect(getHeading(device, group.name)).toBeVisible();
}

/** From group detail: fills in the beacon editor and presses Save. */
export async function submitNewBeacon(user: User, device: Device, beacon: BeaconInput) {
  await user.activate(getButton(device, 'Add beacon'));
  await user.type(getField(device, 'Label'), beacon.label);
  await user.type(getField(device, 'Major'), `${beacon.major}`);
  await user.type(getField(device, 'Minor'), `${beacon.minor}`);
  await user.type(getField(device, 'Measured power'), `${beacon.measuredPower}`);
  await user.activate(getButton(device, 'Save'));
}

/** From group detail, and back to it. */
export async function addBeacon(user: User, device: Device, beacon = DOOR_BEACON) {
  await submitNewBeacon(user, device, beacon);
  await expect(getRow(device, beacon.label)).toBeVisible();
}

/** From group detail or the beacon editor. Returns once the radio has confirmed. */
export async function startBroadcast(user: User, device: Device, label = DOOR_BEACON.label) {
  await user.activate(getBroadcastSwitch(device, label));
  await expect(getOnAirBar(device)).toContainText(label);
}

/** From the groups list, and back to it. */
export async function importGroups(user: User, device: Device, groups: ExportedGroup[]) {
  await user.activate(getButton(device, 'Import'));
  await user.type(getField(device, 'Export text'), serializeExportFile(groups));
  await user.activate(getButton(device, 'Preview'));
  await user.activate(getButton(device, /^Add \d+ group/));
  await expect(getRow(device, groups[0].name)).toBeVisible();
}

/** From the groups list: imports `LOBBY_EXPORT` and opens its detail. */
export async function openLobbyGroup(user: User, device: Device) {
  await importGroups(user, device, [LOBBY_EXPORT]);
  await user.activate(getRow(device, LOBBY_EXPORT.name));
}

/** From the import screen: answers the file picker with `content`. */
export async function openImportFile(user: User, device: Device, content: string | Buffer) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await user.activate(getButton(device, 'Open file'));
  const file = { name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

/** Presses a button that shares a file, and returns that file. */
export async function downloadFile(user: User, device: Device, buttonName: string) {
  const downloadEvent = device.page.waitForEvent('download');
  await user.activate(getButton(device, buttonName));
  const download = await downloadEvent;
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
