import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { DAY_MS, HOUR_MS } from '@goldwick/market-data';
import { startExchangeSimulator } from '../../dev/simulator/startExchangeSimulator';
import { IN_PROCESS_EVENTS, RESTART_EVENTS, type SoakEvents } from './events';
import { Soak } from './Soak';
import { SoakClock } from './SoakClock';

const STEPS_PER_EVENT = 4;
const MAX_HEAP_GROWTH_BYTES = 10_000_000;

function measureHeapBytes() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
  return process.memoryUsage().heapUsed;
}

/** Runs `events` in shuffled rounds, so that each occurs once before any occurs again. */
async function runEvents(soak: Soak, events: SoakEvents, endTime: number) {
  let eventNames: string[] = [];
  while (soak.clock.trueTime < endTime) {
    if (eventNames.length === 0) {
      eventNames = soak.sampler.shuffleItems(Object.keys(events));
    }
    const eventName = eventNames.pop();
    soak.report.addCount(`event.${eventName}`);
    await events[eventName](soak);
    for (let stepIndex = 0; stepIndex < STEPS_PER_EVENT; stepIndex += 1) {
      await soak.runStep();
    }
    await soak.checkStorage();
  }
}

/** Lets every fault end, after which no crossing or listing may remain unreported. */
async function runFinalChecks(soak: Soak) {
  const { clock, phone, user, report } = soak;
  phone.cancelInterruptions();
  while (soak.hasPendingRecovery) {
    await soak.runStep();
  }
  await phone.runInForeground(() =>
    user.saveSettings({ classicIntervalMin: 15, quietHours: null }),
  );
  const endTime = clock.trueTime + HOUR_MS;
  while (clock.trueTime < endTime || clock.isRepeatingTime) {
    await soak.runStep();
  }
  await soak.runCycle([{ type: 'refresh', trigger: 'periodic' }]);

  soak.alertOracle.checkForMisses(() => true);
  await soak.checkStorage();
  for (const token of soak.newTokens) {
    const { length } = phone.device.notifier.history.filter(({ body }) => body.includes(token));
    if (length !== 1) {
      report.addViolation('listing_error', `${token} has ${length} notifications, expected 1`);
    }
  }
}

/** Replaces `Date` and the time zone for the rest of the Node process. */
export async function runSoak(seed: number, dayCount: number) {
  const clock = new SoakClock();
  const simulator = await startExchangeSimulator({ seed });
  const midpointTime = clock.trueTime + (dayCount / 2) * DAY_MS;
  const endTime = clock.trueTime + dayCount * DAY_MS;
  try {
    const soak = new Soak(simulator, clock, seed);
    await soak.phone.runInForeground(() => soak.user.setUpApp());
    await soak.runCycle([{ type: 'refresh', trigger: 'periodic' }]);
    await runEvents(soak, { ...IN_PROCESS_EVENTS, ...RESTART_EVENTS }, midpointTime);

    // The second half runs in one process, because a restart would hide a leak.
    soak.phone.cancelInterruptions();
    const midpointHeapBytes = measureHeapBytes();
    await runEvents(soak, IN_PROCESS_EVENTS, endTime);
    await runFinalChecks(soak);
    const heapGrowthBytes = measureHeapBytes() - midpointHeapBytes;
    soak.report.checkLimit('heap_growth_bytes', heapGrowthBytes, MAX_HEAP_GROWTH_BYTES);
    return soak.report;
  } finally {
    await simulator.close();
  }
}
