import { openAppContext } from '@/lib/receipts/appContext';
import { getReceipt, listReceipts } from '@/lib/receipts/queries';
import { getLocalDate } from '@/lib/services/today';
import { FakeDatabaseFile } from '@test/fakes/databaseFile';
import type { FakeServices } from '@test/fakes/services';

/** Reads a copy of the database file, so that the app's own connection stays open. */
export async function readStoredReceipts(services: FakeServices) {
  const copy = new FakeDatabaseFile(services.databaseFile.readBytes());
  const context = await openAppContext({ ...services, openDatabase: () => copy.openConnection() });
  const summaries = await listReceipts(context);
  return Promise.all(summaries.map(({ id }) => getReceipt(context, id)));
}

/** The local date of each pending notification, soonest first. */
export function listReminderDates({ reminderScheduler, clock }: FakeServices) {
  return reminderScheduler.listScheduled().map(({ fireAt }) => getLocalDate(fireAt, clock.getTimeZone()));
}
