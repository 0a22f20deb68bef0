import { EXCHANGE_IDS, MINUTE_MS } from '@goldwick/market-data';
import type { Soak } from './Soak';
import { TIME_ZONES } from './SoakClock';
import { EXCHANGE_FAULTS } from './SoakMarket';
import { WATCHED_EXCHANGES } from './SoakUser';

/** About the number of checkpoints in one cycle. */
const MAX_CHECKPOINT_COUNT = 30;
const CLOCK_ERRORS_MIN = [-60, -5, 0, 5, 60];
/** Weighted towards the default, which runs the most cycles. */
const INTERVALS_MIN = [15, 15, 15, 15, 30, 60, 300] as const;

export type SoakEvents = Record<string, (soak: Soak) => unknown>;

function failExchange(soak: Soak, fault: (typeof EXCHANGE_FAULTS)[number]) {
  const exchange = soak.sampler.sampleItem(EXCHANGE_IDS);
  soak.market.setFault(exchange, fault);
  soak.scheduleRecovery(40, () => soak.market.setFault(exchange, null));
}

function disconnectNetwork(soak: Soak) {
  const setOnline = (isOnline: boolean) => {
    soak.phone.device.isOnline = isOnline;
    soak.market.setOnline(isOnline);
  };
  setOnline(false);
  soak.scheduleRecovery(24, () => setOnline(true));
}

function delistPair(soak: Soak) {
  const pair = soak.sampler.sampleItem(soak.user.pairs);
  soak.market.delistPair(pair);
  soak.scheduleRecovery(100, () => soak.market.relistPair(pair));
}

function listNewToken({ market, sampler, newTokens }: Soak) {
  const token = `NEW${newTokens.length}X`;
  newTokens.push(token);
  market.simulator.listToken(sampler.sampleItem(WATCHED_EXCHANGES), token);
}

/** Starts in the middle of a cycle, so that only some of its writes succeed. */
function failWrites(soak: Soak) {
  const { storage } = soak.phone.device;
  soak.phone.scheduleInterruption(soak.sampler.sampleInteger(1, MAX_CHECKPOINT_COUNT), () => {
    storage.isWriteFailing = true;
    soak.scheduleRecovery(16, () => (storage.isWriteFailing = false));
  });
}

function setPhoneClock({ alertOracle, clock, market, phone, sampler }: Soak) {
  alertOracle.recordClockChange();
  const errorMs = sampler.sampleItem(CLOCK_ERRORS_MIN) * MINUTE_MS;
  clock.setPhoneClockError(errorMs);
  market.simulator.setClockOffset(-errorMs);
  return phone.sendEvents([{ type: 'systemChanged', isClockSet: true }]);
}

function changeTimeZone({ clock, phone, sampler }: Soak) {
  clock.setTimeZone(sampler.sampleItem(TIME_ZONES));
  return phone.sendEvents([{ type: 'systemChanged' }]);
}

async function selectClassicMode(soak: Soak) {
  const { phone, user, sampler } = soak;
  const classicIntervalMin = sampler.sampleItem(INTERVALS_MIN);
  await phone.runInForeground(() =>
    user.saveSettings({ refreshMode: 'classic', classicIntervalMin }),
  );
  // The save fails while storage does.
  if (user.savedData.settings.refreshMode !== 'classic') {
    soak.scheduleRecovery(4, () => selectClassicMode(soak));
  }
}

async function selectAggressiveMode(soak: Soak) {
  await soak.phone.runInForeground(() => soak.user.saveSettings({ refreshMode: 'aggressive' }));
  soak.scheduleRecovery(24, () => selectClassicMode(soak));
}

function terminateDuringCycle({ phone, sampler }: Soak) {
  const checkpointCount = sampler.sampleInteger(1, MAX_CHECKPOINT_COUNT);
  phone.scheduleInterruption(checkpointCount, () => phone.terminateProcess());
}

function rebootPhone(soak: Soak) {
  soak.phone.terminateProcess();
  soak.advanceTime(soak.sampler.sampleItem([1, 2, 45, 330]) * MINUTE_MS);
  return soak.phone.sendEvents([{ type: 'systemChanged' }]);
}

export const IN_PROCESS_EVENTS: SoakEvents = {
  ...Object.fromEntries(EXCHANGE_FAULTS.map(fault => [fault, soak => failExchange(soak, fault)])),
  offline: disconnectNetwork,
  delisting: delistPair,
  newListing: listNewToken,
  writeFailure: failWrites,
  clockChange: setPhoneClock,
  timeZoneChange: changeTimeZone,
  aggressiveMode: selectAggressiveMode,
  manualRefresh: soak => soak.runCycle([{ type: 'refresh', trigger: 'manual' }]),
  rearming: ({ phone, user }) => phone.runInForeground(() => user.armIdleAlerts()),
  alertEdit: ({ phone, user }) => phone.runInForeground(() => user.changeAlerts()),
  holdingEdit: ({ phone, user }) => phone.runInForeground(() => user.saveHolding()),
  listingToggle: ({ phone, user }) => phone.runInForeground(() => user.toggleListingWatch('okx')),
};

export const RESTART_EVENTS: SoakEvents = {
  idleTermination: ({ phone }) => phone.terminateProcess(),
  cycleTermination: terminateDuringCycle,
  reboot: rebootPhone,
};
