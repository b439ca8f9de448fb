import { getCached } from '@/lib/utilities/getCached';

import { foldLetters } from '../foldText';
import type { TermList } from './types';

/** Lower-case words and numbers between single spaces: `IPHONE16-PRO` becomes `iphone 16 pro`. */
export function splitWords(text: string): string {
  return (
    foldLetters(text)
      .replace(/['’]/g, '')
      .match(/[a-z]+|\d+/g) ?? []
  ).join(' ');
}

const patternCache = new Map<TermList, RegExp>();

function getPattern(terms: TermList): RegExp {
  return getCached(
    patternCache,
    terms,
    () => new RegExp(`\\b(?:${terms.split(',').map(splitWords).join('|')})(?:e?s)?\\b`, 'g'),
  );
}

/** `words` is the result of `splitWords`. */
export function hasTerm(words: string, terms: TermList): boolean {
  return words.search(getPattern(terms)) >= 0;
}

export function removeTerms(words: string, terms: TermList): string {
  return words.replace(getPattern(terms), '');
}
