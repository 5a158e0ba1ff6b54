import { expect, test } from 'vitest';

import { checkRandomHistories } from '../support/randomHistories';

test.each([1, 2, 3])('100 random histories converge with no edit lost (seed %i)', async (seed) => {
  expect(await checkRandomHistories(100, seed)).toBe(100);
});
