/** Visa, Mastercard, American Express, JCB, Diners Club, Discover and UnionPay. */
const ISSUER_PREFIX = /^(?:4|5[1-5]|222[1-9]|22[3-9]|2[3-6]|27[01]|2720|3[4-9]|30[0-5]|6011|64[4-9]|6[25])/;

function passesLuhnCheck(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 1 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}

/** Whether `digits` is a card number even without a label: 15 or 16 digits, an issuer prefix and a valid check digit. */
export function isIssuedNumber(digits: string): boolean {
  return /^\d{15,16}$/.test(digits) && ISSUER_PREFIX.test(digits) && passesLuhnCheck(digits);
}
