import { itemFormSchema } from './itemForm';

const getFirstMessage = (values) => itemFormSchema.safeParse(values).error?.issues[0].message;

test('the name is trimmed and the price is optional', () => {
  expect(itemFormSchema.parse({ name: ' Mug ', priceText: '' })).toEqual({ name: 'Mug', priceText: '' });
});

test('a blank name is rejected', () => {
  expect(getFirstMessage({ name: ' ', priceText: '5' })).toBe('nameRequired');
});

test('a price that is not an amount is rejected', () => {
  expect(getFirstMessage({ name: 'Mug', priceText: 'free' })).toBe('amountInvalid');
});
