import { flattenMessages } from '@test/support/messages';

import { en } from './en';
import { es } from './es';
import { getTranslator } from './i18n';
import { zh } from './zh';

/** The sorted interpolation parameters of each message, by key. */
function listParameters(locale) {
  return Object.fromEntries(
    flattenMessages(locale).map(([key, message]) => [key, [...new Set(message.match(/{{.*?}}/g))].sort()]),
  );
}

test.each(Object.entries({ es, zh }))('%s has the keys and parameters of English', (_, locale) => {
  expect(listParameters(locale)).toEqual(listParameters(en));
});

test.each(Object.entries({ en, es, zh }))('%s has no empty message', (_, locale) => {
  expect(flattenMessages(locale).filter(([, message]) => message.trim() === '')).toEqual([]);
});

test.each([
  ['en', 1, '1 day'],
  ['en', 30, '30 days'],
  ['es', 1, '1 día'],
  ['es', 30, '30 días'],
])('%s selects the plural form for %i', (language, count, text) => {
  expect(getTranslator(language)('common.days', { count })).toBe(text);
});

test('an interpolated name is not HTML-escaped', () => {
  expect(getTranslator('en')('myStores.remove', { storeName: "B&H's" })).toBe("Remove B&H's");
});
