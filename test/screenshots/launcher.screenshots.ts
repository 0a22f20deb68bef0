import { test } from '../e2e/fixtures';
import { saveScreenshot } from './saveScreenshot';

test('launcher', async ({ launcher, page }) => {
  await launcher.openPage({ seed: 'sample' });
  await saveScreenshot(page, 'launcher');
});
