import { buildExchangeRecord, MINUTE_MS, SECOND_MS } from '@goldwick/market-data';
import fc from 'fast-check';
import { SimulatedDevice } from '../../dev/device/SimulatedDevice';
import { startHeadlessRuntime } from '../../dev/device/startHeadlessRuntime';
import { ReplayMarketSource } from '../../dev/ReplayMarketSource';
import { armAlert } from '../../mobile/src/tasks/alerts/armAlerts';
import { buildPriceAlert } from '../fixtures/alerts';
import { buildPairRef } from '../fixtures/pairs';
import { InterruptibleProcess } from '../InterruptibleProcess';

jest.useFakeTimers();

const START_TIME = Date.UTC(2027, 0, 8, 12);
const START_PRICE = 100;
const CYCLE_MINUTES = [15, 30, 45];
const RECOVERY_CYCLE_MINUTE = 60;

const priceArbitrary = fc.integer({ min: 90, max: 110 });
const scenarioArbitrary = fc.record({
  // One price every 5 minutes, so that two in three are never seen by a poll.
  prices: fc.array(priceArbitrary, { minLength: 9, maxLength: 9 }),
  targets: fc.uniqueArray(
    priceArbitrary.filter(price => price !== START_PRICE),
    { minLength: 1, maxLength: 4 },
  ),
  clockOffsetMin: fc.constantFrom(0, 5, -5),
  overlappingCycleCount: fc.integer({ min: 1, max: 2 }),
});

/** Runs each cycle in a new process, and terminates the one that reaches `fatalStepNumber`. */
async function runScenario(
  { prices, targets, clockOffsetMin, overlappingCycleCount },
  fatalStepNumber,
) {
  const trades = [START_PRICE, ...prices].map((price, index) => ({
    time: START_TIME + index * 5 * MINUTE_MS - SECOND_MS,
    price,
  }));
  const market = new ReplayMarketSource(buildPairRef(), trades);
  market.clockOffsetMs = clockOffsetMin * MINUTE_MS;
  const marketSources = buildExchangeRecord(() => market);
  const device = new SimulatedDevice();
  device.notifier.permission = 'granted';

  jest.setSystemTime(START_TIME - market.clockOffsetMs);
  const store = await startHeadlessRuntime(device, { marketSources }).getStore();
  for (const target of targets) {
    const condition = target > START_PRICE ? 'above' : 'below';
    await store.dispatch(
      armAlert(buildPriceAlert({ id: `${target}`, target: `${target}`, condition })),
    );
  }

  async function runCycles(minute, isFatalStep) {
    jest.setSystemTime(START_TIME + minute * MINUTE_MS - market.clockOffsetMs);
    const appProcess = new InterruptibleProcess(device, { marketSources }, () => {
      if (isFatalStep()) {
        appProcess.terminateProcess();
      }
    });
    const runCycle = () => appProcess.runBackgroundEvent({ type: 'refresh', trigger: 'periodic' });
    await Promise.all(Array.from({ length: overlappingCycleCount }, runCycle));
    if (!appProcess.isTerminated) {
      // The user dismisses everything, so that a later post of the same id counts as a duplicate.
      device.notifier.displayed = [];
    }
  }

  let stepCount = 0;
  for (const minute of CYCLE_MINUTES) {
    await runCycles(minute, () => (stepCount += 1) === fatalStepNumber);
  }
  await runCycles(RECOVERY_CYCLE_MINUTE, () => false);
  const notifiedTargets = device.notifier.history.map(({ id }) => Number(id.split(':')[1]));
  return { stepCount, notifiedTargets: notifiedTargets.sort() };
}

test('neither loses nor doubles an alert when the process dies at any write or post', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const high = Math.max(START_PRICE, ...scenario.prices);
    const low = Math.min(START_PRICE, ...scenario.prices);
    const expectedTargets = scenario.targets
      .filter(target => target >= low && target <= high)
      .sort();
    const { stepCount } = await runScenario(scenario, Infinity);
    expect(stepCount).toBeGreaterThan(2 * expectedTargets.length);

    for (let stepNumber = 1; stepNumber <= stepCount; stepNumber += 1) {
      const { notifiedTargets } = await runScenario(scenario, stepNumber);
      expect({ stepNumber, notifiedTargets }).toEqual({
        stepNumber,
        notifiedTargets: expectedTargets,
      });
    }
  });

  await fc.assert(property, { seed: 20_270_108, numRuns: 12 });
});
