import { AppRegistry } from 'react-native';
import { installNativeModules, storedValues } from './nativeModules';

const mockLoadRoot = jest.fn();
jest.mock('../../mobile/src/app/MainRoot', () => mockLoadRoot());
jest.mock('../../mobile/src/app/ConfiguratorRoot', () => mockLoadRoot());

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

async function sendBootEvent(): Promise<void> {
  const getTask = new Map(registerHeadlessTask.mock.calls).get('GoldwickBackgroundEvent');
  if (!getTask) {
    throw new Error('The headless task GoldwickBackgroundEvent is not registered');
  }
  await getTask()({ type: 'systemChanged', isClockSet: false });
}

beforeAll(() => {
  installNativeModules();
  require('../../mobile/index');
});

test('registers the root of each activity', () => {
  expect(AppRegistry.getAppKeys()).toEqual(
    expect.arrayContaining(['Goldwick', 'GoldwickConfigurator']),
  );
});

test('a headless start stores the schedule where Kotlin reads it', async () => {
  await sendBootEvent();

  expect(JSON.parse(storedValues.get('goldwick/native:refreshSchedule') ?? '{}')).toMatchObject({
    mode: 'classic',
    intervalMinutes: 15,
  });
});

test('a headless start loads neither root', async () => {
  await sendBootEvent();

  expect(mockLoadRoot).not.toHaveBeenCalled();
});
