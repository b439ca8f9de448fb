import { distance } from 'fastest-levenshtein';

import { convertToLetters, getConfusionKey } from './confusions';
import { EDIT_LIMITS, KEYWORDS, ORDINARY_WORDS } from './vocabulary/keywords';

const KEYWORD_SET = new Set(KEYWORDS);
const KEYWORD_BY_KEY = new Map(KEYWORDS.map((keyword) => [getConfusionKey(keyword), keyword]));
const KEYS_WITH_EDITS = EDIT_LIMITS.map(([keyword, editLimit]) => ({
  keyword,
  editLimit,
  key: getConfusionKey(keyword),
}));

/** Starts with a letter, or with one digit that may stand for a letter. */
const WORD = /\b[A-Z\d][A-Z][A-Z\d]{2,10}\b|\b[A-Z]\d[A-Z][A-Z\d]{1,9}\b/g;

function restoreKeyword(word: string): string {
  if (KEYWORD_SET.has(word) || ORDINARY_WORDS.has(word)) return word;
  const key = getConfusionKey(word);
  const letters = convertToLetters(word);
  const keyword = KEYWORD_BY_KEY.get(key);
  if (keyword && distance(letters, keyword) <= Math.ceil((keyword.length - 1) / 3)) return keyword;
  const edited = KEYS_WITH_EDITS.find(
    (entry) =>
      Math.abs(entry.key.length - key.length) <= entry.editLimit &&
      distance(entry.key, key) <= entry.editLimit &&
      distance(entry.keyword.replace(/I/g, 'T'), letters.replace(/I/g, 'T')) <= entry.editLimit,
  );
  return edited?.keyword ?? word;
}

/** `text` in upper case, with misread keywords restored: "Subtatal" becomes SUBTOTAL. */
export function restoreKeywords(text: string): string {
  return text.toUpperCase().replace(WORD, restoreKeyword);
}
