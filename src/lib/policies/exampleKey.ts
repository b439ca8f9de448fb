import type { policyTerms } from '@/locales/en/policyTerms';

type ExampleKey = keyof typeof policyTerms.examples;

/** The camelCase translation key of a category rule's example. A test checks that every example has one. */
export function getExampleKey(example: string): ExampleKey {
  const words = example.toLowerCase().replaceAll("'", '');
  return words.replace(/[ -](\w)/g, (_match, letter: string) => letter.toUpperCase()) as ExampleKey;
}
