import { screen } from '@testing-library/react-native';

import { palettes } from '@/constants/theme';
import { MAX_IMPORT_BYTES } from '@/lib/receipts/limits';
import { EXPORT_FORMAT, EXPORT_VERSION } from '@/lib/transfer/exportFormat';
import { buildDraft } from '@test/factories/drafts';
import {
  enterText,
  getButton,
  openReview,
  pressButton,
  pressRadio,
  pressSwitch,
} from '@test/support/actions';
import { createServices, openSettings, renderApp } from '@test/support/renderApp';
import { listReminderDates, readStoredReceipts } from '@test/support/storedState';

describe('reminders', () => {
  test('the switch cancels the reminders and schedules them again', async () => {
    const services = await openSettings(buildDraft());
    await pressSwitch(/^Reminders/);
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(listReminderDates(services)).toEqual([]);

    await pressSwitch(/^Reminders/);
    expect(listReminderDates(services)).toHaveLength(4);
  });

  test('a new time of day moves the reminders', async () => {
    const { reminderScheduler } = await openSettings(buildDraft());
    await enterText('Time of day', '18:30');

    expect(reminderScheduler.listScheduled()[0].fireAt).toBe(Date.parse('2025-03-24T18:30:00-04:00'));
  });

  test('the permission row asks for permission and shows the answer', async () => {
    await openSettings();
    await pressButton('Notifications, Not asked yet');

    expect(getButton('Notifications, Allowed')).toBeOnTheScreen();
  });
});

describe('general', () => {
  test('the System language follows the device', async () => {
    await renderApp(await createServices([], { getDeviceLanguageCodes: () => ['fr', 'zh'] }), '/settings');

    expect(screen.getByRole('heading', { name: '设置' })).toBeOnTheScreen();
  });

  test('a new language translates the pending notifications', async () => {
    const { reminderScheduler } = await openSettings(buildDraft());
    await pressButton(/^Language/);
    await pressRadio('Español');

    expect(reminderScheduler.listScheduled()[0].text).toMatch(/Store A.*7 días/);
  });

  test('the chosen appearance overrides the system and persists across a restart', async () => {
    const services = await openSettings();
    await pressButton(/^Appearance/);
    await pressRadio('Dark');
    screen.unmount();
    await renderApp(services);

    expect(screen.getByRole('heading', { name: 'Receipts' })).toHaveStyle({ color: palettes.dark.text });
  });

  test('Store policies finds a store and shows its rules and source', async () => {
    await openSettings();
    await pressButton(/^Store policies/);
    await enterText('Search stores', 'megam');
    await pressButton('Megamart, 90 days, From purchase · 1 exception');

    for (const text of ['Apple', '14 days', 'Megamart Plus', 'Verified on Jan 15, 2025']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('Privacy shows the statement', async () => {
    await openSettings();
    await pressButton(/^Privacy/);

    expect(screen.getByText(/has no account, server, ads or analytics/)).toBeOnTheScreen();
  });
});

describe('export and import', () => {
  async function openTransfer(...drafts) {
    const services = await openSettings(...drafts);
    await pressButton(/^Export and import/);
    return services;
  }

  const buildFile = (text, byteCount = text.length) => ({ byteCount, readText: async () => text });

  test('an exported file moves the receipts to a new phone, and a second import adds nothing', async () => {
    const oldPhone = await openTransfer(buildDraft());
    await pressButton('Export');
    screen.unmount();
    const newPhone = await openTransfer();
    newPhone.fileTransfer.setPickedText(oldPhone.fileTransfer.sharedFiles[0].text);

    await pressButton('Import');
    expect(screen.getByText('Added: 1 · Updated: 0 · Already here: 0')).toBeOnTheScreen();
    await pressButton('Import');
    expect(screen.getByText('Added: 0 · Updated: 0 · Already here: 1')).toBeOnTheScreen();
  });

  test('a failed export is reported', async () => {
    const { fileTransfer } = await openTransfer(buildDraft());
    jest.spyOn(fileTransfer, 'shareFile').mockRejectedValue(new Error('Disk full'));
    await pressButton('Export');

    expect(screen.getByText(/^Couldn’t create the file/)).toBeOnTheScreen();
  });

  test.each([
    ['isn’t a Tillday export', buildFile('{"notes":[]}')],
    ['is damaged', buildFile(`{"format":"${EXPORT_FORMAT}","vers`)],
    ['is from a newer version', buildFile(`{"format":"${EXPORT_FORMAT}","version":${EXPORT_VERSION + 1}}`)],
    ['is over 20 MB', buildFile('', MAX_IMPORT_BYTES + 1)],
  ])('a refused import says that the file %s', async (cause, file) => {
    const { fileTransfer } = await openTransfer();
    fileTransfer.pickedFile = file;
    await pressButton('Import');

    expect(screen.getByText(new RegExp(cause))).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  test('it is disabled until the confirmation word is typed', async () => {
    await openSettings(buildDraft());
    await pressButton('Delete all data');
    await enterText('Type DELETE to confirm', 'DELET');

    expect(getButton('Delete everything')).toBeDisabled();
  });

  test('it removes receipts, photos and reminders, and returns to the empty list', async () => {
    const services = await openReview();
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Settings');
    await pressButton('Delete all data');
    await enterText('Type DELETE to confirm', 'delete');
    await pressButton('Delete everything');

    expect(screen.getByText('No receipts yet')).toBeOnTheScreen();
    expect(await readStoredReceipts(services)).toEqual([]);
    expect(services.photoStorage.files.size).toBe(0);
    expect(listReminderDates(services)).toEqual([]);
  });
});
