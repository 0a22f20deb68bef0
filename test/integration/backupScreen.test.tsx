import { screen } from '@testing-library/react-native';
import BackupScreen from '../../mobile/src/screens/backup/BackupScreen';
import { buildBackupText } from '../fixtures/backups';
import { buildHoldings } from '../fixtures/holdings';
import { pressControl } from '../portfolioDriver';
import { renderWithProviders } from '../renderApp';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

async function renderScreen(services) {
  const app = await startTestApp(services);
  await renderWithProviders(app, <BackupScreen navigation={{ goBack: jest.fn() }} />);
  return app;
}

async function chooseFile(text) {
  const pickTextDocument = async () => ({ status: 'picked', text });
  const app = await renderScreen({ documentPicker: { pickTextDocument } });
  await pressControl('Import backup');
  return app;
}

test.each([
  ['Cancel', 0],
  ['Import', 2],
])('%s in the preview leaves %d holdings', async (buttonName, expectedCount) => {
  const app = await chooseFile(buildBackupText({ holdings: buildHoldings(2) }));

  await pressControl(buttonName);

  expect(app.state.holdings).toHaveLength(expectedCount);
});

test('the preview names what a limit leaves out', async () => {
  await chooseFile(buildBackupText({ holdings: buildHoldings(503) }));

  expect(screen.getByText('Left out: 3 (limit 500)')).toBeOnTheScreen();
});

test('a backup without new data says so', async () => {
  await chooseFile(buildBackupText());

  expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
});

test.each([
  ['truncated', buildBackupText().slice(0, 100), /This backup is incomplete/],
  ['foreign', '{}', /This file isn’t a Goldwick backup/],
  ['newer', '{"format":"goldwick-backup","version":2}', /made by a newer version/],
])('a %s file gets its own message', async (_name, text, message) => {
  await chooseFile(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a failed export is reported', async () => {
  const shareJsonFile = jest.fn().mockRejectedValue(new Error('Simulated share failure'));
  await renderScreen({ sharer: { shareJsonFile } });

  await pressControl('Export backup');

  expect(screen.getByText(/Couldn’t share the backup/)).toBeOnTheScreen();
});
