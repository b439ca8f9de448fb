import { fireEvent, screen } from '@testing-library/react-native';

import { openAppContext } from '@/lib/receipts/appContext';
import * as queries from '@/lib/receipts/queries';
import { setReceiptStatus } from '@/lib/receipts/setStatus';
import { upsertReceipts } from '@/lib/storage/receiptWrites';
import { createMegamartDraft } from '@test/fixtures/drafts';
import { enterText, getButton, pressButton, pressDay, pressRadio } from '@test/support/actions';
import { buildDueDraft } from '@test/support/receipts';
import { createServices, flushUpdates, openList, renderApp } from '@test/support/renderApp';
import { listReminderDates } from '@test/support/storedState';

/** The sentence that a screen reader reads for each mounted row. */
const listRowLabels = () =>
  screen.queryAllByRole('button', { name: /^\w+, [$€]/ }).map(({ props }) => props.accessibilityLabel);

const listRowMerchants = () => listRowLabels().map((label) => label.split(',')[0]);

async function performRowAction(merchant, actionLabel) {
  const row = getButton(new RegExp(`^${merchant},`));
  const { name } = row.props.accessibilityActions.find(({ label }) => label === actionLabel);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await flushUpdates();
}

describe('list', () => {
  test('rows are sorted by nearest deadline, then unknown, then closed, each with its status', async () => {
    const services = await createServices([
      buildDueDraft('Deli', '2025-02-27'),
      buildDueDraft('Florist', '2025-03-02'),
      buildDueDraft('Grocer', '2025-03-02'),
      buildDueDraft('Antiques', '2025-03-02', { manualDeadline: null }),
      buildDueDraft('Bakery', '2025-03-05'),
      buildDueDraft('Cycles', '2025-03-04'),
      buildDueDraft('Toys', '2025-03-01'),
    ]);
    const context = await openAppContext(services);
    await setReceiptStatus(context, 'Florist', 'returned');
    await setReceiptStatus(context, 'Grocer', 'kept');
    await renderApp(services);

    const labels = listRowLabels();
    expect(labels.slice(0, 4)).toEqual([
      'Toys, $12.50, Last day, Closes today, last day Mar 1, 2025',
      'Cycles, $12.50, Due soon, 3 days left, last day Mar 4, 2025',
      'Bakery, $12.50, Open, 4 days left, last day Mar 5, 2025',
      'Antiques, $12.50, Unknown, Add a deadline',
    ]);
    expect(labels.slice(4).sort()).toEqual([
      'Deli, $12.50, Expired, Closed Feb 27, last day Feb 27, 2025',
      'Florist, $12.50, Returned, Bought Feb 1',
      'Grocer, $12.50, Kept, Bought Feb 1',
    ]);
  });

  test('the empty state does not show while the list loads', async () => {
    jest.spyOn(queries, 'listReceipts').mockReturnValueOnce(new Promise(() => {}));
    await openList();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('No receipts yet')).toBeNull();
  });

  test('of 500 receipts, only about a screenful is mounted', async () => {
    const services = await createServices([buildDueDraft('Bakery', '2025-04-01')]);
    const context = await openAppContext(services);
    const receipt = await queries.getReceipt(context, 'Bakery');
    const copies = Array.from({ length: 499 }, (_, index) => ({ ...receipt, id: `copy-${index}` }));
    await context.database.write((sql) => upsertReceipts(sql, copies));
    await renderApp(services);

    expect(screen.getByText('500')).toBeOnTheScreen();
    expect(listRowLabels().length).toBeGreaterThan(10);
    expect(listRowLabels().length).toBeLessThan(30);
  });

  test('pressing a row opens its receipt', async () => {
    await openList(buildDueDraft('Bakery', '2025-03-20'));
    await pressButton(/^Bakery,/);

    expect(screen).toHavePathname('/receipts/Bakery');
  });

  test.each([
    ['Mark returned', 'Returned'],
    ['Mark kept', 'Kept'],
  ])('the accessibility action %s closes the receipt, and Undo reopens it', async (actionLabel, status) => {
    const services = await openList(buildDueDraft('Bakery', '2025-03-20'));
    await performRowAction('Bakery', actionLabel);
    expect(listRowLabels()).toEqual([expect.stringContaining(`, ${status},`)]);
    expect(listReminderDates(services)).toEqual([]);

    await pressButton('Undo');
    expect(listRowLabels()).toEqual([expect.stringContaining(', Open,')]);
    expect(listReminderDates(services)).toHaveLength(4);
  });

  test('denied notifications show a banner with a settings button above the deadlines', async () => {
    const services = await createServices([buildDueDraft('Bakery', '2025-03-20')]);
    services.reminderScheduler.permission = 'denied';
    await renderApp(services);
    await pressButton('Open settings');

    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    expect(listRowLabels()).toEqual([expect.stringContaining('19 days left')]);
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

test('the summary keeps two currencies apart and names the next deadline', async () => {
  await openList(
    buildDueDraft('Bakery', '2025-03-20', { totalCents: 4000 }),
    buildDueDraft('Cycles', '2025-03-25', { totalCents: 2000 }),
    buildDueDraft('Deli', '2025-03-18', { totalCents: 1500, currency: 'EUR' }),
  );

  for (const text of ['$60.00', '+ €15.00', 'Deli closes Mar 18']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('search', () => {
  async function searchFor(query) {
    await openList(createMegamartDraft(), buildDueDraft('Bakery', '2025-03-20'));
    await pressButton('Search stores and items');
    await enterText('Search stores and items', query);
  }

  test.each([
    ['bak', 'Bakery'],
    ['air pods', 'Megamart'],
  ])('%j finds the receipt from %s', async (query, merchant) => {
    await searchFor(query);

    expect(listRowMerchants()).toEqual([merchant]);
  });

  test('a query without results says so, and closing the search restores the list', async () => {
    await searchFor('kayak');
    expect(screen.getByText('No matches')).toBeOnTheScreen();

    await pressButton('Close search');
    expect(listRowMerchants()).toEqual(['Megamart', 'Bakery']);
  });
});

describe('calendar', () => {
  beforeEach(async () => {
    await openList(createMegamartDraft(), buildDueDraft('Bakery', '2025-03-20'));
    await pressRadio('Calendar');
  });

  test('a day lists only the receipts that close on it', async () => {
    expect(screen.getByText('No return window closes on this day.')).toBeOnTheScreen();

    await pressDay('2025-03-20');
    expect(listRowMerchants()).toEqual(['Bakery']);
  });

  test('a later item deadline is marked in its own month', async () => {
    await pressButton('Next month');
    await pressButton('Next month');
    await pressButton('Friday, May 30, 2025, 1 deadline');

    expect(listRowLabels()).toEqual([expect.stringMatching(/^Megamart.*T-shirt/)]);
  });
});
