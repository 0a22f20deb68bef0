import { buildListing } from '../../../../test/fixtures/listings';
import { getListingAge } from './listingAge';

test.each([
  ['2027-01-08T11:55:00Z', 0, 'now'],
  ['2027-01-08T12:00:59Z', 0, 'now'],
  ['2027-01-08T12:01:00Z', 1, 'minutes'],
  ['2027-01-08T12:59:59Z', 59, 'minutes'],
  ['2027-01-09T11:59:59Z', 23, 'hours'],
  ['2027-01-09T12:00:00Z', 1, 'days'],
])('at %s, the age of a listing of January 8 at 12:00 is %i %s', (time, value, unit) => {
  const listing = { ...buildListing(), listedAt: '2027-01-08T12:00:00Z' };

  expect(getListingAge(listing, Date.parse(time))).toEqual({ unit, value });
});
