import { expect, test } from 'vitest';

import { markLeftToRight } from '../../src/ui/markLeftToRight';

test.each(['Door 1/7 at −59 dBm', '北口 1/7', 'Café ☕️ 1/7', '12 متحف'])(
  'leaves "%s" unchanged',
  (text) => {
    expect(markLeftToRight(text)).toBe(text);
  },
);

test.each(['المدخل', 'כניסה', 'بوابة 3'])(
  'encloses the label "%s" before a pair in marks',
  (label) => {
    expect(markLeftToRight(`${label} 1/7 stopped`)).toBe(`\u200E${label}\u200E 1/7 stopped`);
  },
);
