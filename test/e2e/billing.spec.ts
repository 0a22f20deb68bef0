import { expect, test } from './fixtures';

test('acceptance 12: buying removes the ads, and restoring after a reinstall removes them again', async ({
  launcher,
  page,
}) => {
  const { app } = launcher;
  const ads = app.getByLabel('Advertisement');
  await launcher.openPage();
  await expect(ads).toHaveCount(1);

  await app.getByRole('tab', { name: 'More' }).click();
  await app.getByRole('button', { name: 'Remove ads' }).click();
  await app.getByRole('button', { name: 'Continue to purchase' }).click();
  await app.getByRole('button', { name: 'Done' }).click();
  await app.getByRole('tab', { name: 'Market' }).click();

  await expect(ads).toHaveCount(0);

  // A reachable store would restore the purchase at launch, before the user could.
  await page.getByLabel('Store response').selectOption('unreachable');
  await launcher.reinstallApp();
  await expect(ads).toHaveCount(1);
  await page.getByLabel('Store response').selectOption('purchased');
  await app.getByRole('tab', { name: 'More' }).click();
  await app.getByRole('button', { name: 'Restore purchase' }).click();

  await expect(app.getByText('Purchase restored. You’re ad-free.')).toBeVisible();
  await app.getByRole('tab', { name: 'Market' }).click();
  await expect(ads).toHaveCount(0);
});
