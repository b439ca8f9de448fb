/** Characters that OCR confuses in receipt fonts. The first of each class stands for the rest. */
const CONFUSION_CLASSES = ['OAEQD0', 'ILT1!|', 'S5$', 'B8', 'G69', 'MNHW', 'UVY', 'Z2'];

/** Indexed by ASCII code. */
const REPRESENTATIVES = Array.from({ length: 128 }, (_, code) => {
  const character = String.fromCharCode(code);
  return CONFUSION_CLASSES.find((characters) => characters.includes(character))?.[0] ?? character;
});

const DIGIT_BY_LETTER: Record<string, string> = { O: '0', o: '0', I: '1', l: '1', S: '5', B: '8' };
const LETTER_BY_DIGIT: Record<string, string> = { 0: 'O', 1: 'I', 5: 'S', 6: 'G', 8: 'B', 9: 'G' };

/** Equal for two upper-case words that differ only in characters that OCR confuses. */
export function getConfusionKey(word: string): string {
  let key = '';
  for (let index = 0; index < word.length; index++)
    key += REPRESENTATIVES[word.charCodeAt(index)] ?? word[index];
  return key;
}

/** For text that must be a number. */
export function convertToDigits(text: string): string {
  return text.replace(/[OoIlSB]/g, (letter) => DIGIT_BY_LETTER[letter] ?? letter);
}

/** For text that must be a word. */
export function convertToLetters(text: string): string {
  return text.replace(/[015689]/g, (digit) => LETTER_BY_DIGIT[digit] ?? digit);
}
