import { expect, test } from './fixtures';
import { activateWithKeyboard, MAX_TAB_COUNT, TV_VIEWPORT } from './keyboard';

test.use({ viewport: TV_VIEWPORT });

function getEnabledControls(page) {
  const locators = ['button', 'tab', 'radio', 'switch'].map(role =>
    page.getByRole(role, { disabled: false }),
  );
  return locators.reduce((controls, locator) => controls.or(locator));
}

/** Marks each element that shows the focus ring while Tab is pressed repeatedly. */
async function markFocusedControls(page) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    await page.keyboard.press('Tab');
    await page.evaluate(() => {
      const element = document.activeElement;
      element.toggleAttribute(
        'data-had-focus-ring',
        getComputedStyle(element).outlineStyle === 'solid',
      );
    });
  }
}

for (const [screenName, role, loadedText] of [
  ['Market', 'tab', /% up/],
  ['Charts', 'tab', /^MA5/],
  ['News', 'button', 'The week ahead'],
]) {
  test(`the keyboard reaches every control on ${screenName}, with a focus ring`, async ({
    page,
    preview,
  }) => {
    await preview.openPage({ tv: '1' });
    await page.getByText('DOGE').waitFor();
    await activateWithKeyboard(page.getByRole(role, { name: screenName, exact: true }));
    await page.getByText(loadedText).first().waitFor();

    await markFocusedControls(page);

    const unreachedControls = getEnabledControls(page).and(
      page.locator(':not([data-had-focus-ring])'),
    );
    expect(await getEnabledControls(page).count()).toBeGreaterThan(5);
    expect(
      await unreachedControls.evaluateAll(nodes =>
        nodes.map(node => node.ariaLabel ?? node.textContent),
      ),
    ).toEqual([]);
  });
}

for (const [role, name, expectedText] of [
  ['button', 'Search pairs', 'Choose a pair'],
  ['button', 'Fear and greed index', 'Momentum'],
  ['button', '24h volume', 'Market overview for'],
  ['button', 'New listings', 'No new listings yet'],
  ['button', 'New alert', 'Target price'],
  ['button', 'Calculator', /^1 BTC =/],
  ['tab', 'Top volume', /^Vol \$/],
  ['tab', 'Gainers', /^Vol \$/],
  ['tab', 'Losers', /^Vol \$/],
  ['button', 'Edit watchlist', 'Add pair'],
  ['button', 'SOL /USDT', 'Set alert'],
  ['tab', 'Portfolio', 'Add your first holding'],
  ['tab', 'Alerts', 'Price alerts'],
  ['tab', 'More', 'Language'],
]) {
  test(`the keyboard operates "${name}" on Market`, async ({ page, preview }) => {
    await preview.openPage({ tv: '1' });

    await activateWithKeyboard(page.getByRole(role, { name }));

    await expect(page.getByText(expectedText).first()).toBeVisible();
  });
}

test('the keyboard operates "Refresh" on Market', async ({ page, preview }) => {
  await preview.openPage({ tv: '1' });
  await page.getByLabel('Fear and greed index').waitFor();
  await preview.setAirplaneMode(true);

  await activateWithKeyboard(page.getByRole('button', { name: 'Refresh' }));

  await expect(page.getByLabel('Fear and greed index')).toContainText('Stale since');
});
