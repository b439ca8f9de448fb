const CURRENCY_MARKS = /^(?:[A-Z]{0,3}[$€£¥]|[A-Z]{3})|(?:[$€£¥元]|[A-Z]{3})$/gi;

/** Group 1 is the whole part, group 2 the fraction. A separator before exactly three digits groups thousands. */
const AMOUNT_FORMS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1249, 12.5, 1249,00
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,249 and 1,249.00
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/, // 1.249,00
];

/** Integer cents, or null if `text` is not an amount. "1.249" is ambiguous and therefore null. */
export function parseAmount(text: string): number | null {
  const digits = text.normalize('NFKC').replace(/\s/g, '').replace('。', '.').replace(CURRENCY_MARKS, '');
  const match = AMOUNT_FORMS.map((form) => form.exec(digits)).find(Boolean);
  if (!match || !/\d/.test(digits)) return null;
  const [, wholePart = '', fraction = ''] = match;
  return Number(wholePart.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
}

export function formatAmountText(cents: number | null): string {
  return cents === null ? '' : (cents / 100).toFixed(2);
}
