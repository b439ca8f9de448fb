import { createEmptyDraft, createEmptyItem } from '@/lib/drafts/createDraft';
import { openAppContext, type AppContext } from '@/lib/receipts/appContext';
import { getReceipt } from '@/lib/receipts/queries';
import { saveReceipt } from '@/lib/receipts/saveReceipt';
import { setItemStatus, setReceiptStatus } from '@/lib/receipts/setStatus';
import { getToday } from '@/lib/services/today';
import type { Services } from '@/lib/services/types';

import { createReminderScheduler } from '../services/reminderScheduler';
import { createStandardSamples } from './standardSamples';
import { createStressSamples } from './stressSamples';
import type { Sample } from './types';

async function saveSample(context: AppContext, { items, status, ...fields }: Sample) {
  const getItemId = (index: number) => `${fields.id}-item-${index + 1}`;
  await saveReceipt(context, {
    ...createEmptyDraft(fields.id),
    ...fields,
    items: items.map(([name, priceCents], index) => ({
      ...createEmptyItem(getItemId(index)),
      name,
      priceCents,
    })),
  });
  for (const [index, [, , itemStatus]] of items.entries()) {
    if (itemStatus) await setItemStatus(context, fields.id, getItemId(index), itemStatus);
  }
  if (status) await setReceiptStatus(context, fields.id, status);
}

/** Saves each sample that is not stored yet, through the use cases that the screens call. */
export async function seedSamples(services: Services, sampleSet: '1' | 'stress') {
  // Seeding must not answer the permission prompt. The app schedules the reminders when it launches.
  const context = await openAppContext({ ...services, reminderScheduler: createReminderScheduler('denied') });
  const today = getToday(services.clock);
  const samples = createStandardSamples(today).concat(
    sampleSet === 'stress' ? createStressSamples(today) : [],
  );
  for (const sample of samples) {
    if (!(await getReceipt(context, sample.id))) await saveSample(context, sample);
  }
}
