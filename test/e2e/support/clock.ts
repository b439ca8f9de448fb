/**
 * Runs in the page, and adds `offsetMs` to the current time. Playwright's own clock replaces `Date` with a function
 * that cannot be subclassed, which makes date-fns's `UTCDate` compute in the local time zone.
 */
export function shiftClock(offsetMs: number) {
  const getRealTime = Date.now;
  Date.now = () => getRealTime() + offsetMs;
  globalThis.Date = new Proxy(Date, {
    construct: (target, parameters, newTarget) =>
      Reflect.construct(target, parameters.length > 0 ? parameters : [Date.now()], newTarget),
  });
}
