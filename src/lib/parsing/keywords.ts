import { distance } from 'fastest-levenshtein';

import { convertToLetters, getConfusionKey } from './confusions';
import { EDIT_TOLERANT_KEYWORDS, KEYWORDS, ORDINARY_WORDS } from './vocabulary/keywords';

const UNCHANGED_WORDS = new Set([...KEYWORDS, ...ORDINARY_WORDS]);
const KEYWORD_BY_KEY = new Map(KEYWORDS.map((keyword) => [getConfusionKey(keyword), keyword]));

/** Starts with a letter, or with one digit that may stand for a letter. */
const WORD = /\b(?:[A-Z\d][A-Z]|[A-Z]\d(?=[A-Z]))[A-Z\d]{2,10}\b/g;

/** A faded T reads as I so often that the difference is not counted as an edit. */
const mergeStems = (word: string) => word.replace(/I/g, 'T');

function restoreKeyword(word: string): string {
  if (UNCHANGED_WORDS.has(word)) return word;
  const keyword = KEYWORD_BY_KEY.get(getConfusionKey(word));
  if (keyword && distance(convertToLetters(word), keyword) <= Math.ceil((keyword.length - 1) / 3))
    return keyword;
  const edited = EDIT_TOLERANT_KEYWORDS.find(
    (entry) =>
      Math.abs(entry.keyword.length - word.length) <= entry.editLimit &&
      entry.fragment.test(word) &&
      distance(mergeStems(entry.keyword), mergeStems(convertToLetters(word))) <= entry.editLimit,
  );
  return edited?.keyword ?? word;
}

/** `text` in upper case, with misread keywords restored: "Subtatal" becomes SUBTOTAL. */
export function restoreKeywords(text: string): string {
  return text.toUpperCase().replace(WORD, restoreKeyword);
}
