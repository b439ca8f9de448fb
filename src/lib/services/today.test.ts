import { FakeClock } from '@test/fakes/clock';

import { getLocalInstant, getNextMidnight, getToday } from './today';

function createClock(time, timeZone) {
  const clock = new FakeClock();
  clock.setTime(time);
  clock.setTimeZone(timeZone);
  return clock;
}

test.each([
  ['America/Los_Angeles', '2025-02-28'],
  ['UTC', '2025-03-01'],
  ['Pacific/Kiritimati', '2025-03-01'],
])('today follows the zone of the clock: %s', (timeZone, expected) => {
  expect(getToday(createClock('2025-03-01T03:00:00Z', timeZone))).toBe(expected);
});

test.each([
  ['an ordinary day', 'Asia/Kolkata', '2025-03-01T12:00:00+05:30', '2025-03-02T00:00:00+05:30'],
  ['midnight itself', 'America/New_York', '2025-03-01T00:00:00-05:00', '2025-03-02T00:00:00-05:00'],
  ['a 23-hour day', 'America/New_York', '2025-03-09T00:30:00-05:00', '2025-03-10T00:00:00-04:00'],
  ['a 25-hour day', 'America/New_York', '2025-11-02T00:30:00-04:00', '2025-11-03T00:00:00-05:00'],
  ['the eve of a skipped 00:00', 'America/Havana', '2025-03-08T23:30:00-05:00', '2025-03-09T01:00:00-04:00'],
])('the next midnight after %s is the start of tomorrow', (_, timeZone, time, expected) => {
  expect(getNextMidnight(createClock(time, timeZone))).toBe(Date.parse(expected));
});

test('a local time uses the offset of its own day', () => {
  expect(getLocalInstant('2025-03-08', '09:00', 'America/New_York')).toBe(Date.parse('2025-03-08T14:00Z'));
  expect(getLocalInstant('2025-03-09', '09:00', 'America/New_York')).toBe(Date.parse('2025-03-09T13:00Z'));
});
