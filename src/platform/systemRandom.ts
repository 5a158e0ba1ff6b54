import { randomUUID } from 'expo-crypto';

import type { Random } from '../core/common/Random';

export const systemRandom: Random = {
  createUuid: () => randomUUID().toLowerCase(),
  getFraction: () => Math.random(),
};
