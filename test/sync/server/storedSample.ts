import { createBeaconRow, createGroupRow, createRegionRow } from '../support/rows';

const createdAt = Date.UTC(2027, 0, 1);
const groupId = '00000000-0000-4000-8000-000000000001';

function getCommonFields(index: number) {
  return { id: `00000000-0000-4000-8000-00000000000${index}`, updatedAt: createdAt + index };
}

/** What test/fixtures/stored/server-v1.sql holds. */
export const STORED_SAMPLE = {
  createdAt,
  token: 'sample-token',
  cursor: '00000000-0000-4000-8000-0000000000e1.7',
  rows: [
    createGroupRow({ ...getCommonFields(1), createdAt }),
    createBeaconRow({ ...getCommonFields(2), groupId }),
    createBeaconRow({ ...getCommonFields(3), groupId, label: '入口 🚪', major: 0, minor: 65_535 }),
    createBeaconRow({ ...getCommonFields(4), groupId, label: '', deleted: true }),
    createGroupRow({ ...getCommonFields(5), createdAt, name: '', deleted: true }),
    createRegionRow(getCommonFields(6)),
    createRegionRow({ ...getCommonFields(7), major: 0, minor: 7 }),
  ],
};
