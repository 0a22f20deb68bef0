import { deleteHolding, upsertHolding } from '../../mobile/src/store/portfolio/holdingsSlice';
import { buildBackupText } from '../fixtures/backups';
import { buildHolding } from '../fixtures/holdings';
import { chooseBackupFile, openBackupScreen } from './backupSteps';
import { expect, test } from './fixtures';

test('an exported file restores a deleted holding', async ({ preview, page }) => {
  await preview.openPage();
  await preview.saveChange(upsertHolding(buildHolding({ amount: '0.5' })));
  await openBackupScreen(page);
  await page.getByRole('button', { name: 'Export backup' }).click();
  const { bytes } = await preview.readSharedFile();
  await preview.saveChange(deleteHolding('BTC'));

  await chooseBackupFile(page, bytes);
  await page.getByRole('button', { name: 'Import', exact: true }).click();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Portfolio' }).click();
  await expect(page.getByText('0.5 BTC')).toBeVisible();
});

test('a backup above 5 MB is refused', async ({ preview, page }) => {
  await preview.openPage();
  await openBackupScreen(page);

  await chooseBackupFile(page, buildBackupText().padEnd(5_000_001));

  await expect(page.getByText('This file is larger than 5 MB')).toBeVisible();
});
