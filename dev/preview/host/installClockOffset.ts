/** Makes `Date` in the current window run `getOffsetMs()` ahead. Timers are not affected. */
export function installClockOffset(getOffsetMs: () => number): void {
  const SystemDate = Date;
  const getTime = (): number => SystemDate.now() + getOffsetMs();
  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, values, newTarget) =>
      Reflect.construct(target, values.length > 0 ? values : [getTime()], newTarget),
    get: (target, property) => (property === 'now' ? getTime : Reflect.get(target, property)),
  });
}
