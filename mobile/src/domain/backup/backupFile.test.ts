import { buildPriceAlert, buildTriggeredAlert } from '../../../../test/fixtures/alerts';
import { buildBackupText } from '../../../../test/fixtures/backups';
import { buildHolding, buildSnapshotRows } from '../../../../test/fixtures/holdings';
import { buildPairRef } from '../../../../test/fixtures/pairs';
import { parseBackup } from './backupFile';

const LISTS = {
  holdings: [buildHolding({ amount: '0.5' })],
  snapshots: buildSnapshotRows(2),
  alerts: [buildPriceAlert(), buildTriggeredAlert({ id: 'alert-2' })],
  watchlist: [buildPairRef()],
};
const TEXT = buildBackupText(LISTS);

test.each([
  ['unchanged', TEXT],
  ['with a BOM', `\uFEFF${TEXT}`],
  ['with CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['with tabs', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  ['with a space in its export time', TEXT.replace(/(\d)T(\d)/, '$1 $2')],
  ['without whitespace', JSON.stringify(JSON.parse(TEXT))],
])('reads a backup %s', (_name, text) => {
  expect(parseBackup(text)).toMatchObject({ status: 'valid', backup: LISTS });
});

test.each([
  ['half a backup', 'truncated', TEXT.slice(0, TEXT.length / 2)],
  ['an empty file', 'truncated', ''],
  ['other JSON', 'foreign', '{"version":1,"holdings":[]}'],
  ['JSON null', 'foreign', 'null'],
  ['CSV', 'foreign', 'coin,amount\nBTC,1'],
  ['version 2', 'newerVersion', '{"format":"goldwick-backup","version":2}'],
  ['a trailing comma', 'invalidData', TEXT.replace(/}$/, ',}')],
  ['a negative amount', 'invalidData', TEXT.replace('"0.5"', '"-0.5"')],
  ['a triggered alert without a trigger', 'invalidData', TEXT.replace('"active"', '"triggered"')],
  ['UTF-16', 'wrongEncoding', Buffer.from(TEXT, 'utf16le').toString('utf8')],
])('classifies %s as %s', (_name, status, text) => {
  expect(parseBackup(text)).toEqual({ status });
});
