import { DAY_MS } from '@goldwick/market-data';
import { chooseBackupFile, openBackupScreen } from '../e2e/backupSteps';
import { test } from '../e2e/fixtures';
import { buildBackupText } from '../fixtures/backups';
import { buildHolding, buildHoldings, buildSnapshotRows } from '../fixtures/holdings';
import { saveScreenshot } from './saveScreenshot';

test('backup', async ({ preview, page }) => {
  const text = buildBackupText({
    holdings: [
      buildHolding({ id: 'sample-BTC', updatedAt: Date.now() + DAY_MS }),
      ...buildHoldings(498),
    ],
    snapshots: buildSnapshotRows(400),
  });
  await preview.openPage({ seed: 'sample' });
  await openBackupScreen(page);
  await saveScreenshot(page, 'backup');
  await chooseBackupFile(page, text);
  await saveScreenshot(page, 'backup-preview');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await chooseBackupFile(page, text.slice(0, 200));
  await saveScreenshot(page, 'backup-truncated');
});
