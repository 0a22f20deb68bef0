import { DAY_MS, HOUR_MS, MINUTE_MS, type Listing } from '@goldwick/market-data';

type ListingAge = { unit: 'now' | 'minutes' | 'hours' | 'days'; value: number };

const AGE_UNITS = [
  { unit: 'days', durationMs: DAY_MS },
  { unit: 'hours', durationMs: HOUR_MS },
  { unit: 'minutes', durationMs: MINUTE_MS },
] as const;

/** Rounds down to the largest whole unit. A time ahead of the local clock is `now`. */
export function getListingAge(listing: Listing, now: number): ListingAge {
  const ageMs = now - Date.parse(listing.listedAt);
  const ageUnit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  if (!ageUnit) {
    return { unit: 'now', value: 0 };
  }
  return { unit: ageUnit.unit, value: Math.floor(ageMs / ageUnit.durationMs) };
}
