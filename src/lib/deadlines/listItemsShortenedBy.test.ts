import { buildDraft, buildItem } from '@test/factories/drafts';
import { buildPolicy } from '@test/factories/policies';

import { listItemsShortenedBy, listWindowOptions } from './windowOptions';

const policy = buildPolicy({
  windowDays: 90,
  categoryRules: [
    { categoryId: 'electronics', windowDays: 30, examples: [] },
    { categoryId: 'phones', windowDays: 14, examples: [] },
  ],
});
const items = ['standard', 'electronics', 'phones', 'notReturnable'].map((categoryChoice) =>
  buildItem({ categoryChoice }),
);

function listShortenedCategories(draft, category) {
  const option = listWindowOptions(policy, draft, null).find((other) => other.category === category);
  return listItemsShortenedBy(policy, draft, option).map(({ categoryChoice }) => categoryChoice);
}

test.each([
  ['phones', ['standard', 'electronics']],
  ['electronics', ['standard']],
  ['standard', []],
])('the %s window shortens only the items with a later deadline: %j', (category, expectedCategories) => {
  expect(listShortenedCategories(buildDraft({ items }), category)).toEqual(expectedCategories);
});

test('without a purchase date, the numbers of days are compared', () => {
  const draft = buildDraft({ items, purchaseDate: null });
  expect(listShortenedCategories(draft, 'electronics')).toEqual(['standard']);
});
