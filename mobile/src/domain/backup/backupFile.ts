import { exchangeIdSchema, pairRefSchema } from '@goldwick/market-data';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { priceAlertSchema, type PriceAlert } from '../alerts/priceAlert';
import { holdingSchema } from '../portfolio/holding';
import { snapshotSchema } from '../portfolio/snapshot';
import { decodeSnapshot, encodeSnapshot } from '../portfolio/snapshotRows';
import { settingsSchema } from '../settings';

const BACKUP_FORMAT = 'goldwick-backup';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 5;

/**
 * Omits `adFree`, which belongs to the store account; `bubbleEnabled`, which needs the overlay
 * permission; and `defaultExchange`, which depends on the device's region.
 */
const backupSettingsSchema = settingsSchema.pick({
  refreshMode: true,
  classicIntervalMin: true,
  quietHours: true,
  privacyMode: true,
  haptics: true,
  language: true,
  baseCurrency: true,
  bubblePair: true,
});
export const BACKUP_SETTING_NAMES = backupSettingsSchema.keyof().options;

function hasValidTrigger({ state, trigger }: PriceAlert): boolean {
  if (!trigger) {
    return state !== 'triggered';
  }
  const { earliestTime, latestTime } = trigger.crossing;
  return state === 'triggered' && isValid(earliestTime) && isValid(latestTime);
}

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});

const backupDataSchema = z.object({
  holdings: z.array(holdingSchema),
  /** Objects in the file, and stored rows once parsed. */
  snapshots: z.array(snapshotSchema.transform(encodeSnapshot)),
  alerts: z.array(priceAlertSchema.refine(hasValidTrigger)),
  watchlist: z.array(pairRefSchema),
  settings: backupSettingsSchema,
  /** The exchanges whose new-listing toggle is on. */
  listingExchanges: z.array(exchangeIdSchema),
});
export type BackupData = z.infer<typeof backupDataSchema>;

const backupSchema = backupDataSchema.extend({
  version: z.literal(BACKUP_VERSION),
  /** ISO 8601 in the file, and epoch ms once parsed. */
  exportedAt: z
    .string()
    .transform(text => parseISO(text).getTime())
    .pipe(z.number()),
});
export type Backup = z.infer<typeof backupSchema>;

export type ParseFailure =
  'truncated' | 'foreign' | 'newerVersion' | 'invalidData' | 'wrongEncoding';

type ParseResult = { status: 'valid'; backup: Backup } | { status: ParseFailure };

export function serializeBackup(data: BackupData, now: number): string {
  const file = {
    // The first key, so that a truncated file is still recognized as a backup.
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(now).toISOString(),
    settings: backupSettingsSchema.parse(data.settings),
    listingExchanges: data.listingExchanges,
    watchlist: data.watchlist,
    alerts: data.alerts,
    holdings: data.holdings,
    snapshots: data.snapshots.map(decodeSnapshot),
  };
  return JSON.stringify(file, null, 2);
}

function classifyInvalidJson(text: string): ParseFailure {
  if (text.trim() === '') {
    return 'truncated';
  }
  if (text.includes(BACKUP_FORMAT)) {
    const hasUnclosedObject = text.split('{').length > text.split('}').length;
    return hasUnclosedObject ? 'truncated' : 'invalidData';
  }
  // UTF-16 that is decoded as UTF-8 has a NUL between its ASCII characters.
  return text.includes([...BACKUP_FORMAT].join('\0')) ? 'wrongEncoding' : 'foreign';
}

export function parseBackup(text: string): ParseResult {
  let json: unknown;
  try {
    json = JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    return { status: classifyInvalidJson(text) };
  }
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    return { status: 'foreign' };
  }
  const { version } = header.data;
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    return { status: 'newerVersion' };
  }
  const backup = backupSchema.safeParse(json);
  return backup.success ? { status: 'valid', backup: backup.data } : { status: 'invalidData' };
}
