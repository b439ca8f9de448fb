import { screen } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';

import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { buildDraft } from '@test/factories/drafts';
import { fakeCamera } from '@test/setup/fakeCamera';
import { getButton, openReview, pressButton, pressDay, pressRadio, scanReceipt } from '@test/support/actions';
import { flattenMessages } from '@test/support/messages';
import { buildReceiptText } from '@test/support/receipts';
import { createServices, openDetail, openList, openSettings, renderApp } from '@test/support/renderApp';
import { listReminderDates, readStoredReceipts } from '@test/support/storedState';

async function openListAt(time) {
  const services = await createServices();
  services.clock.setTime(time);
  return renderApp(services);
}

/** The texts on screen that are an English message and not also a Spanish one, such as "Total". */
function listEnglishTexts() {
  const [englishMessages, spanishMessages] = [en, es].map(
    (locale) => new Set(flattenMessages(locale).map(([, message]) => message)),
  );
  return screen
    .getAllByText(/\w/)
    .map(({ props }) => props.children)
    .filter((text) => englishMessages.has(text) && !spanishMessages.has(text));
}

test('1. the first run shows the empty list and a Scan button, and asks for no sign-in', async () => {
  await openList();

  expect(screen.getByText('No receipts yet')).toBeOnTheScreen();
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Settings',
    'Scan',
  ]);
});

test('2. a covered store gives the deadline with its window, start date, source and verified date', async () => {
  await openReview(buildReceiptText({ store: 'STORE A', dateRows: ['03/01/2025 10:15 AM'] }));
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'How we got this' })).toBeOnTheScreen();
  expect(screen.getByText('Mon, Mar 31')).toBeOnTheScreen();
  expect(screen.getByText('Store A · 30 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mar 1, 2025 plus 30 days is Mar 31, 2025')).toBeOnTheScreen();
  expect(screen.getByRole('link')).toHaveTextContent(/store-a\.example\/returns.*Verified on Feb 1, 2025/);
});

test('3. an unmatched store is saved with an unknown deadline and no reminders', async () => {
  const services = await openReview(buildReceiptText({ store: 'CORNER SHOP', itemRows: [] }));
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
  expect(screen.getByText('Deadline unknown')).toBeOnTheScreen();
  expect(services.reminderScheduler.notifications).toEqual([]);
});

test('4. a manual deadline 10 days out reads "Set by you" and schedules four reminders', async () => {
  const services = await openDetail(buildDraft({ merchant: 'Corner Shop', policyId: null }));
  await pressButton('Add a deadline');
  await pressRadio('On a date');
  await pressButton(/^Last return day/);
  await pressDay('2025-03-11');
  await pressButton('Save');

  expect(screen.getByText('Tue, Mar 11')).toBeOnTheScreen();
  expect(screen.getByText('Set by you')).toBeOnTheScreen();
  expect(listReminderDates(services)).toEqual(['2025-03-04', '2025-03-08', '2025-03-10', '2025-03-11']);
});

test('5. a delivery-based deadline is unknown until the delivery date is added', async () => {
  const services = await openListAt('2025-05-12T12:00:00-04:00');
  await scanReceipt(
    services,
    buildReceiptText({ store: 'SHIPFAST', dateRows: ['05/06/2025 10:15 AM'], itemRows: [] }),
  );
  await pressButton('Save');
  expect(screen.getByText('Deadline unknown')).toBeOnTheScreen();

  await pressButton('Add the delivery date');
  await pressDay('2025-05-10');
  await pressButton('Save');

  expect(screen.getByText('Sun, May 25')).toBeOnTheScreen();
  expect(screen.getByLabelText('May 10, 2025 plus 15 days is May 25, 2025')).toBeOnTheScreen();
});

test('6. a deadline 2 days away gets only the reminders of the day before and the last day', async () => {
  const services = await openListAt('2025-03-29T08:00:00-04:00');
  await scanReceipt(services);
  await pressButton('Save');

  expect(services.reminderScheduler.notifications).toMatchObject([
    { fireAt: Date.parse('2025-03-30T09:00:00-04:00'), text: 'Return window for Store A closes in 1 day' },
    { fireAt: Date.parse('2025-03-31T09:00:00-04:00'), text: 'Return window for Store A closes today' },
  ]);
});

test('7. marking a receipt returned cancels its reminders and shows the Returned chip', async () => {
  const services = await openDetail(buildDraft());
  expect(listReminderDates(services)).toHaveLength(4);

  await pressButton('Mark returned');

  expect(screen.getByText('Returned')).toBeOnTheScreen();
  expect(listReminderDates(services)).toEqual([]);
});

test('8. deleting the only receipt removes its row, photo and notifications', async () => {
  const services = await openReview();
  await pressButton('Save');
  expect(services.photoStorage.files.size).toBe(1);
  expect(listReminderDates(services)).toHaveLength(4);

  await pressButton('Delete receipt');
  await pressButton('Delete');

  expect(screen.getByText('No receipts yet')).toBeOnTheScreen();
  expect(await readStoredReceipts(services)).toEqual([]);
  expect(services.photoStorage.files.size).toBe(0);
  expect(listReminderDates(services)).toEqual([]);
});

test('9. a denied camera is explained, and the library picker still works', async () => {
  fakeCamera.isGranted = false;
  const services = await openList();
  services.textRecognizer.setText(buildReceiptText());

  await pressButton('Scan');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(getButton('Open settings')).toBeOnTheScreen();

  await pressButton('Choose from library');
  expect(getButton('Store, Store A, Policy found')).toBeOnTheScreen();
});

test('10. scanning and saving succeed in airplane mode without a network request', async () => {
  const networkApis = { fetch: jest.fn(), XMLHttpRequest: jest.fn(), WebSocket: jest.fn() };
  Object.assign(globalThis, networkApis);
  getNetworkStateAsync.mockResolvedValue({ isConnected: false, isInternetReachable: false });

  const services = await openReview();
  await pressButton('Save');

  expect(await readStoredReceipts(services)).toMatchObject([{ merchant: 'Store A', totalCents: 2500 }]);
  expect(fetch).not.toHaveBeenCalled();
  expect(XMLHttpRequest).not.toHaveBeenCalled();
  expect(WebSocket).not.toHaveBeenCalled();
});

test('11. in Spanish, the list and the detail screen have Spanish labels and dates', async () => {
  await openSettings(buildDraft());
  expect(listEnglishTexts()).toContain('Settings');

  await pressButton(/^Language/);
  await pressRadio('Español');
  await pressButton('Atrás');

  expect(screen.getByRole('heading', { name: 'Recibos' })).toBeOnTheScreen();
  expect(screen.getByText('Sábado, 1 de marzo')).toBeOnTheScreen();
  expect(listEnglishTexts()).toEqual([]);

  await pressButton(/^Store A/);

  expect(screen.getByRole('heading', { name: 'Cómo lo calculamos' })).toBeOnTheScreen();
  expect(screen.getByText('31 de marzo')).toBeOnTheScreen();
  expect(listEnglishTexts()).toEqual([]);
});

test('12. of a full card number, only the last four digits are stored', async () => {
  const services = await openReview(buildReceiptText({ footerRows: ['VISA 4012888888881881'] }));
  await pressButton('Save');

  const [receipt] = await readStoredReceipts(services);
  expect(receipt.cardLast4).toBe('1881');
  expect(receipt.ocrText).toMatch(/VISA \D+1881/);
  expect(receipt.ocrText).not.toMatch(/\d{5}/);
  expect(services.databaseFile.containsText('401288888888')).toBe(false);
});
