import { expect, test } from 'vitest';
import { maskName } from './hidden-names';

test.each([
  ['I will call. Regards, Will Núñez', 'I will call. Regards, [name] [name]'],
  ['WILL NÚÑEZ | Engineer', '[name] [name] | Engineer'],
  ['Write to wn@example.com, or call +1 (212) 555-0100.', 'Write to [contact], or call [contact].'],
  ['See linkedin.com/in/wn and https://wn.dev.', 'See [contact] and [contact].'],
  ['Node.js from 2019 - 2023, on 85,000', 'Node.js from 2019 - 2023, on 85,000'],
])('%s is shown as %s', (text, shown) => {
  expect(maskName(text, 'Will Núñez')).toBe(shown);
});
