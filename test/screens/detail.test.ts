import { screen } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { openBrowserAsync } from 'expo-web-browser';

import { buildDraft } from '@test/factories/drafts';
import { createMegamartDraft } from '@test/fixtures/drafts';
import {
  getButton,
  openReview,
  pressButton,
  pressCheckbox,
  pressDay,
  pressLink,
} from '@test/support/actions';
import { buildReceiptText } from '@test/support/receipts';
import { openDetail } from '@test/support/renderApp';
import { listReminderDates, readStoredReceipts } from '@test/support/storedState';

const AIRPODS_REMINDER_DATES = ['2025-03-08', '2025-03-12', '2025-03-14', '2025-03-15'];
const SHIRT_REMINDER_DATES = ['2025-05-23', '2025-05-27', '2025-05-29', '2025-05-30'];
const OFFLINE_MESSAGE = 'You’re offline; source opens when connected';

test('the deadline comes with the days left, the next reminder and the disclaimer', async () => {
  await openDetail(buildDraft());

  expect(screen.getByRole('img', { name: '30 days left' })).toBeOnTheScreen();
  expect(screen.getByText('Next reminder Mar 24 at 9:00 AM')).toBeOnTheScreen();
  expect(screen.getByText(/Confirm with the merchant/)).toBeOnTheScreen();
});

test('editing the purchase date moves the deadline and the reminders', async () => {
  const services = await openDetail(buildDraft());
  await pressButton('Edit');
  await pressButton(/^Purchase date/);
  await pressButton('Previous month');
  await pressDay('2025-02-20');
  await pressButton('Save');

  expect(screen.getByText('Sat, Mar 22')).toBeOnTheScreen();
  expect(listReminderDates(services)).toEqual(['2025-03-15', '2025-03-19', '2025-03-21', '2025-03-22']);
});

test('cancelling the deletion keeps the receipt', async () => {
  const services = await openDetail(buildDraft());
  await pressButton('Delete receipt');
  await pressButton('Cancel');

  expect(await readStoredReceipts(services)).toHaveLength(1);
});

describe('status', () => {
  test('returning one item leaves the deadline and reminders of the other', async () => {
    const services = await openDetail(createMegamartDraft());
    await pressCheckbox('Returned: AirPods');

    expect(screen.getByRole('checkbox', { name: 'Returned: AirPods' })).toBeChecked();
    expect(screen.getByText('Fri, May 30')).toBeOnTheScreen();
    expect(listReminderDates(services)).toEqual(SHIRT_REMINDER_DATES);
  });

  test('Undo restores the deadline and reminders of a returned item', async () => {
    const services = await openDetail(createMegamartDraft());
    await pressCheckbox('Returned: AirPods');
    await pressButton('Undo');

    expect(screen.getByText('Sat, Mar 15')).toBeOnTheScreen();
    expect(listReminderDates(services)).toEqual([...AIRPODS_REMINDER_DATES, ...SHIRT_REMINDER_DATES]);
  });

  test('one item can be marked kept in its sheet', async () => {
    await openDetail(createMegamartDraft());
    await pressButton(/^T-shirt/);
    await pressButton('Mark kept');

    expect(getButton('T-shirt, $15.00, Kept')).toBeOnTheScreen();
    expect(getButton('AirPods, $179.00, Apple · Until Mar 15')).toBeOnTheScreen();
  });

  test('Mark kept closes every item and cancels the reminders', async () => {
    const services = await openDetail(createMegamartDraft());
    await pressButton('Mark kept');

    expect(screen.getAllByRole('button', { name: /, Kept$/ })).toHaveLength(2);
    expect(listReminderDates(services)).toEqual([]);
  });

  test.each([
    ['Mark returned', 'Undo'],
    ['Mark kept', 'Mark as open again'],
  ])('%s is reverted by %s', async (actionLabel, revertLabel) => {
    const services = await openDetail(buildDraft());
    await pressButton(actionLabel);
    await pressButton(revertLabel);

    expect(screen.getByText('Open')).toBeOnTheScreen();
    expect(listReminderDates(services)).toHaveLength(4);
  });
});

describe('source link', () => {
  test('it opens the policy page in the in-app browser', async () => {
    await openDetail(buildDraft());
    await pressLink(/^Open the policy page/);

    expect(openBrowserAsync).toHaveBeenCalledWith('https://store-a.example/returns');
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  test('offline, it shows a toast', async () => {
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });
    await openDetail(buildDraft());
    await pressLink(/^Open the policy page/);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('returns desk', () => {
  test('it shows the photo with the purchase date, total and card', async () => {
    await openReview(buildReceiptText({ footerRows: ['VISA ************4821'] }));
    await pressButton('Save');
    await pressButton('Show at the returns desk');

    expect(screen.getByLabelText('Receipt photo 1 of 1')).toBeOnTheScreen();
    for (const text of ['Mar 1, 2025', '$25.00', '•••• 4821']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a missing photo file gets a placeholder', async () => {
    const { photoStorage } = await openReview();
    jest.spyOn(photoStorage, 'getPhotoUri').mockResolvedValue(null);
    await pressButton('Save');
    await pressButton('Show at the returns desk');

    expect(screen.getByText('This photo is no longer on your phone')).toBeOnTheScreen();
  });
});
