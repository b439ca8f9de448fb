const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u205e\u2122\u3001\u3002]+/g;

/** Lower case, without accents. */
export function foldLetters(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
}

/** Lower case, without accents, spaces or punctuation. Letters of every script are kept. */
export function foldText(text: string): string {
  return foldLetters(text).replace(SPACES_AND_PUNCTUATION, '');
}
