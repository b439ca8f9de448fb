import { screen } from '@testing-library/react-native';

import {
  enterText,
  getButton,
  openReview,
  pressButton,
  pressCheckbox,
  pressRadio,
  queryButton,
} from '@test/support/actions';
import { buildReceiptText } from '@test/support/receipts';
import { readStoredReceipts } from '@test/support/storedState';

describe('store', () => {
  test('with several matching stores, the chosen one gives the deadline', async () => {
    await openReview(buildReceiptText({ store: 'JUNIPER', itemRows: [] }));
    expect(screen.getByText('Which store was it?')).toBeOnTheScreen();
    expect(screen.getByText('Deadline unknown')).toBeOnTheScreen();

    await pressButton('Juniper Outlet');
    expect(screen.getByText('Tue, Mar 11')).toBeOnTheScreen();
  });

  test('choosing another store in the picker updates the deadline', async () => {
    await openReview();
    await pressButton(/^Store,/);
    await enterText('Search or type a store name', 'mega');
    await pressButton('Megamart');

    expect(screen.getByText('Fri, May 30')).toBeOnTheScreen();
  });

  test('a typed store name is used without a policy', async () => {
    await openReview();
    await pressButton(/^Store,/);
    await enterText('Search or type a store name', 'Corner Shop');
    await pressButton('Use “Corner Shop”');

    expect(getButton('Store, Corner Shop, No policy')).toBeOnTheScreen();
  });

  test('an unmatched store offers the choice between unknown and a manual deadline', async () => {
    await openReview(buildReceiptText({ store: 'CORNER SHOP' }));
    expect(screen.getByRole('radio', { name: 'Leave unknown' })).toBeChecked();

    await pressRadio('Set deadline myself');
    await enterText('Number of days', '14');
    expect(screen.getByText('Sat, Mar 15')).toBeOnTheScreen();
  });
});

describe('dates', () => {
  test('a date over two years old is flagged, and saved only after confirmation', async () => {
    const services = await openReview(buildReceiptText({ dateRows: ['11/28/2021 10:15 AM'] }));
    expect(screen.getByText('This date is over two years ago')).toBeOnTheScreen();

    await pressButton('Save');
    expect(screen.getByText('The purchase date, Nov 28, 2021, is over two years ago.')).toBeOnTheScreen();
    expect(await readStoredReceipts(services)).toEqual([]);

    await pressButton('Save anyway');
    expect(await readStoredReceipts(services)).toMatchObject([{ purchaseDate: '2021-11-28' }]);
  });

  test('a future date is flagged, and Keep editing does not save it', async () => {
    const services = await openReview(buildReceiptText({ dateRows: ['03/02/2025 10:15 AM'] }));
    await pressButton('Save');
    await pressButton('Keep editing');

    expect(screen.getByText('This date is in the future')).toBeOnTheScreen();
    expect(await readStoredReceipts(services)).toEqual([]);
  });

  test('an ambiguous date stays empty until a candidate is chosen', async () => {
    await openReview(buildReceiptText({ dateRows: ['02/03/2025', '02/20/2025'] }));
    expect(getButton('Purchase date, Choose date')).toBeOnTheScreen();

    await pressButton('Feb 20, 2025');
    expect(getButton('Purchase date, Feb 20, 2025')).toBeOnTheScreen();
  });

  test('a missing purchase date is named, with a button that fills it in', async () => {
    await openReview(buildReceiptText({ dateRows: [] }));
    await pressButton('Add the purchase date');
    await pressButton('Yesterday');

    expect(screen.getByText('Sun, Mar 30')).toBeOnTheScreen();
  });

  test('the delivery date field appears only after "Delivered later" is checked', async () => {
    await openReview();
    expect(queryButton(/^Delivery date/)).toBeNull();

    await pressCheckbox('Delivered later');
    expect(getButton('Delivery date, Choose date')).toBeOnTheScreen();
  });
});

test('the store, the date, the total and the items are marked when they were not read', async () => {
  await openReview('THANK YOU');

  expect(screen.getAllByText('Not read from the photo')).toHaveLength(4);
});

test('the typed total is saved in the chosen currency', async () => {
  const services = await openReview();
  await enterText('Total', '1249,00');
  await pressButton('Currency, USD');
  await pressRadio(/^Euro/);
  await pressButton('Save');

  expect(await readStoredReceipts(services)).toMatchObject([{ totalCents: 124_900, currency: 'EUR' }]);
});

describe('validation', () => {
  test('each invalid field shows its error, and nothing is saved', async () => {
    const services = await openReview(buildReceiptText({ footerRows: ['VISA ************4821'] }));
    await enterText('Total', '-5');
    await enterText('Card’s last four digits', '48');
    await pressCheckbox('Delivered later');
    await pressButton(/^Delivery date/);
    await pressButton('Yesterday');
    await pressButton('Save');

    expect(screen.getByText('The amount can’t be negative')).toBeOnTheScreen();
    expect(screen.getByText('Type exactly four digits, or leave it empty')).toBeOnTheScreen();
    expect(screen.getByText('Can’t be before the purchase date')).toBeOnTheScreen();
    expect(await readStoredReceipts(services)).toEqual([]);
  });

  test('an error disappears when its field is corrected', async () => {
    await openReview();
    await enterText('Total', 'a lot');
    await pressButton('Save');
    expect(screen.getByText('Type an amount like 12.50')).toBeOnTheScreen();

    await enterText('Total', '$12.5');
    expect(screen.queryByText('Type an amount like 12.50')).toBeNull();
  });
});

describe('items', () => {
  test('an added item gets the window of its suggested category', async () => {
    await openReview(buildReceiptText({ store: 'MEGAMART' }));
    await pressButton('Add item');
    await enterText('Name', 'AirPods');
    await enterText('Price', '179');
    await pressButton('Done');

    expect(getButton('AirPods, 179.00, Apple · 14 days')).toBeOnTheScreen();
    expect(screen.getByText('Sat, Mar 15')).toBeOnTheScreen();
  });

  test('the window of an item can be changed', async () => {
    await openReview();
    await pressButton(/^Bath towel/i);
    await pressRadio('Not returnable');
    await pressButton('Done');

    expect(getButton(/^Bath towel, 15.00, Not returnable$/i)).toBeOnTheScreen();
  });

  test('a removed item is not saved', async () => {
    const services = await openReview();
    await pressButton(/^Bath towel/i);
    await pressButton('Remove item');
    await pressButton('Save');

    expect(await readStoredReceipts(services)).toMatchObject([{ items: [{ priceCents: 1000 }] }]);
  });

  test('closing the sheet of an item without a name shows the error and keeps the price', async () => {
    await openReview();
    await pressButton('Add item');
    await enterText('Price', '5');
    await pressButton('Close');

    expect(screen.getByText('Type the item’s name')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('5');
  });
});

test('an item whose window has closed says so', async () => {
  await openReview(buildReceiptText({ dateRows: ['01/05/2025 10:15 AM'] }));

  expect(getButton(/^BATH TOWEL,.*Closed Feb 4$/)).toBeOnTheScreen();
});

test('a scan with items and no total offers Add photo above the items', async () => {
  await openReview('STORE A\n03/01/2025 10:15 AM\nBATH TOWEL  15.00\nSOAP DISH  10.00');

  const headings = screen.getAllByRole('heading', { name: /^(Photos|Items)$/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['Photos', 'Items']);
});
