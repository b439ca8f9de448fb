import { parseRows } from '@test/factories/ocrLines';

const readDelivery = (...rows) =>
  parseRows('amazon.com', 'Order placed December 28, 2026', ...rows, 'Bath mat  $21.99').deliveryDate;

it.each([
  [['Delivered January 3']],
  [['Delivered Sunday, Jan 3']],
  [['Delivered on 01/03/2027']],
  [['Delivered 1/3']],
  [['Delivered', 'Jan 3, 2027']],
  [['Delivery date: January 3, 2027']],
])('reads %j', (rows) => {
  expect(readDelivery(...rows)).toBe('2027-01-03');
});

it.each([
  'Arriving January 3',
  'Estimated delivery date: January 3',
  'Will be delivered on January 3',
  'Shipped January 3',
  'Delivery date: January 14',
  'Delivered December 20, 2026',
])('finds no completed delivery in %j', (row) => {
  expect(readDelivery(row)).toBeNull();
});

it('takes the first of several deliveries', () => {
  expect(readDelivery('Delivered January 3', 'Delivered December 30')).toBe('2026-12-30');
});

it('takes the most recent such day when neither year nor order date is shown', () => {
  expect(parseRows('amazon.com', 'Delivered December 30').deliveryDate).toBe('2026-12-30');
});
