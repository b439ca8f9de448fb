import { convertToDraft } from '@/lib/drafts/createDraft';
import { deleteAllData, deleteReceipt } from '@/lib/receipts/deleteReceipt';
import { getReceipt, listReceipts } from '@/lib/receipts/queries';
import { removeOrphanFiles } from '@/lib/receipts/removeOrphans';
import { saveReceipt } from '@/lib/receipts/saveReceipt';
import { setItemStatus } from '@/lib/receipts/setStatus';
import { reconcileReminders } from '@/lib/reminders/reconcileReminders';
import { listStorePreferences } from '@/lib/settings/storePreferences';
import { exportReceipts } from '@/lib/transfer/exportReceipts';
import { importReceipts } from '@/lib/transfer/importReceipts';

import { createMegamartDraft, createShopDraft, createTemporaryPhoto } from '../fixtures/drafts';
import { openTestContext, restartApp } from '../fixtures/testContext';
import { FaultInjector } from './injectFault';

const createWindowDraft = (overrides) =>
  createShopDraft('', { manualDeadline: { kind: 'days', dayCount: 30 }, ...overrides });

/** Each entry prepares its input on `phone`, and returns the use case to run on a context with faults. */
const USE_CASES = {
  async save(phone) {
    const draft = createWindowDraft({ photos: [createTemporaryPhoto(phone), createTemporaryPhoto(phone)] });
    return (context) => saveReceipt(context, draft);
  },
  async edit(phone) {
    const saved = convertToDraft(await getReceipt(phone, 'mega'));
    const photos = [saved.photos[1], createTemporaryPhoto(phone)];
    const draft = { ...saved, membershipId: 'plus', items: saved.items.slice(1), photos };
    return (context) => saveReceipt(context, draft);
  },
  statusChange: async () => (context) => setItemStatus(context, 'mega', 'airpods', 'returned'),
  delete: async () => (context) => deleteReceipt(context, 'mega'),
  deleteAll: async () => deleteAllData,
  async import(phone) {
    const otherPhone = await openTestContext();
    otherPhone.clock.advanceBy(1000);
    await saveReceipt(otherPhone, createMegamartDraft({ purchaseDate: '2025-02-27' }));
    await saveReceipt(otherPhone, createWindowDraft());
    await exportReceipts(otherPhone);
    phone.fileTransfer.setPickedText(otherPhone.fileTransfer.sharedFiles[0].text);
    return importReceipts;
  },
};

async function prepareUseCase(name) {
  const phone = await openTestContext();
  await saveReceipt(
    phone,
    createMegamartDraft({ photos: [createTemporaryPhoto(phone), createTemporaryPhoto(phone)] }),
  );
  const runUseCase = await USE_CASES[name](phone);
  const injector = new FaultInjector();
  const context = await restartApp(injector.wrapServices(phone));
  await reconcileReminders(context);
  return { phone, injector, run: () => runUseCase(context) };
}

/** Launches the app, and returns everything that it holds. Photos are identified by content, not by file name. */
async function launchAndReadState(phone) {
  const context = await restartApp(phone);
  await removeOrphanFiles(context);
  await reconcileReminders(context);
  const { files } = context.photoStorage;
  const receipts = await Promise.all((await listReceipts(context)).map(({ id }) => getReceipt(context, id)));
  return {
    receipts: receipts.map(({ photoFileNames, ...fields }) => ({
      ...fields,
      photos: photoFileNames.map((fileName) => files.get(fileName)),
    })),
    photos: [...files.values()].sort(),
    preferences: await listStorePreferences(context),
    notifications: context.reminderScheduler.listScheduled(),
  };
}

const getOutcome = (promise) =>
  promise.then(
    () => 'resolved',
    () => 'rejected',
  );

describe.each(Object.keys(USE_CASES))('%s', (name) => {
  let oldState;
  let newState;
  let stepNames;

  beforeAll(async () => {
    oldState = await launchAndReadState((await prepareUseCase(name)).phone);
    const { phone, injector, run } = await prepareUseCase(name);
    void injector.start('error', Infinity);
    await run();
    stepNames = injector.stepNames;
    newState = await launchAndReadState(phone);
  });

  test('changes the state in several steps', () => {
    expect(newState).not.toEqual(oldState);
    expect(stepNames.length).toBeGreaterThan(5);
  });

  test.each(['error', 'persistentError'])(
    'after an %s at any step, it rejects only with the old state',
    async (kind) => {
      for (const [stepIndex, stepName] of stepNames.entries()) {
        const { phone, injector, run } = await prepareUseCase(name);
        void injector.start(kind, stepIndex);

        const outcome = await getOutcome(run());

        const expected = outcome === 'resolved' ? newState : oldState;
        expect({ stepName, ...(await launchAndReadState(phone)) }).toEqual({ stepName, ...expected });
      }
    },
  );

  test('after an error at any step, a retry completes it', async () => {
    for (const [stepIndex, stepName] of stepNames.entries()) {
      const { phone, injector, run } = await prepareUseCase(name);
      void injector.start('error', stepIndex);
      const outcome = await getOutcome(run());
      injector.stop();

      if (outcome === 'rejected') await run();

      expect({ stepName, ...(await launchAndReadState(phone)) }).toEqual({ stepName, ...newState });
    }
  });

  test('after the process is killed at any step, the next launch has the old or the new state', async () => {
    for (const stepIndex of stepNames.keys()) {
      const { phone, injector, run } = await prepareUseCase(name);

      expect(await Promise.race([injector.start('kill', stepIndex), run()])).toBe('killed');

      expect([oldState, newState]).toContainEqual(await launchAndReadState(phone));
    }
  });
});
