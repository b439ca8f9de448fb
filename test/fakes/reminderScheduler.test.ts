import { FakeClock } from './clock';
import { FakeReminderScheduler } from './reminderScheduler';

async function scheduleRequests(platform, count) {
  const clock = new FakeClock();
  const scheduler = new FakeReminderScheduler(clock, platform);
  scheduler.permission = 'granted';
  for (let index = 0; index < count; index++) {
    await scheduler.schedule({ identifier: `${index}`, receiptId: 'shop', fireAt: clock.getTime() + 1000 });
  }
  return { clock, scheduler };
}

test('iOS silently keeps 64 notifications', async () => {
  const { scheduler } = await scheduleRequests('ios', 70);

  expect(await scheduler.listPendingIds()).toHaveLength(64);
});

test('Android throws past 500 alarms', async () => {
  await expect(scheduleRequests('android', 501)).rejects.toThrow('500');
});

test('a lost alarm stays listed and never fires', async () => {
  const { clock, scheduler } = await scheduleRequests('android', 1);

  scheduler.loseAlarms();
  clock.advanceBy(2000);

  expect(await scheduler.listPendingIds()).toEqual(['0']);
  expect(scheduler.listFired()).toEqual([]);
});
