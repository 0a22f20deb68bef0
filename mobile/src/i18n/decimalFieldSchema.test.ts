import { buildPositiveDecimalFieldSchema } from './decimalFieldSchema';
import { createLocalization } from './localization';

const schema = buildPositiveDecimalFieldSchema(
  createLocalization('en', { languageTags: [], uses24HourClock: true }),
);

test.each([
  ['', 'Enter a number'],
  ['-1', 'This can’t be negative'],
  ['0', 'Enter a number greater than zero'],
  ['abc', 'Enter a number such as 1,234.5'],
  ['1,2,3', 'Enter a number such as 1,234.5'],
  ['9'.repeat(49), 'This number is too long'],
])('names the problem with %j', (text, expected) => {
  expect(schema.safeParse(text).error.issues.map(issue => issue.message)).toEqual([expected]);
});
