import { test as base, expect } from '@playwright/test';

import { TestLab } from './TestLab';
import { keyboardUser, pointerUser, type User } from './user';

interface Fixtures {
  inputMethod: 'pointer' | 'keyboard';
  lab: TestLab;
  user: User;
}

export const test = base.extend<Fixtures>({
  inputMethod: ['pointer', { option: true }],

  user: ({ inputMethod }, provide) =>
    provide(inputMethod === 'keyboard' ? keyboardUser : pointerUser),

  lab: async ({ browser }, provide) => {
    const lab = await TestLab.start(browser);
    await provide(lab);
    const errors = lab.getUnexpectedErrors();
    await lab.close();
    expect(errors, 'page errors and console errors').toEqual([]);
  },
});

export { expect };
