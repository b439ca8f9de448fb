export type RowKind =
  | 'subtotal'
  | 'tax'
  /** Added after the subtotal: a tip, shipping, a service charge. */
  | 'surcharge'
  | 'total'
  /** Repeats the amount paid, as a card terminal does. */
  | 'charged'
  /** A sum that is not the amount paid: savings, eligible items, a gift card's balance, a suggested tip. */
  | 'otherSum'
  | 'cash'
  | 'tender'
  | 'change'
  | 'discount'
  /** A further amount of the item above: its regular price, its return value. */
  | 'itemDetail'
  | 'other';

/** Matches a label that consists of `words` only, with or without spaces, plus stray short words. */
function createLabelPattern(required: string, words: string): RegExp {
  return new RegExp(
    `^(?=.*(?:${required}))(?:[A-Z]{2} )?(?:(?:${required}|${words}) ?){1,5}(?:\\b[A-Z]{2})?$`,
  );
}

const TOTAL_WORDS =
  'GRAND|ORDER|ITEMS?|SALES?|AMOUNT|AMT|USD|YOUR|FINAL|CHECK|BILL|TICKET|INVOICE|RECEIPT|TRANSACTION|ESTIMATED|' +
  'NOW|IS|TO|GO|EAT|DINE|IN|TAKE|CARRY|OUT|DRIVE|THRU|HERE|FOR|THIS|PRICE|COST|PAY|PLEASE|WITH|INCL|AFTER';

const TENDER_NAMES =
  'VISA|MASTER ?CARD|MASTER|MCARD|MC|AMEX|AMERICAN EXPRESS|DISCOVER|DISCV|DEBIT|CREDIT|EFT|EBT|TENDER|TEND|PAYMENT|' +
  'CHARGE|CASHLESS|^CHECK$';
const TENDER_WORDS =
  'CARD|ACCT|ACCOUNT|USD|TOTAL|AMOUNT|SALE|PURCHASE|PAID|VIA|WITH|CHIP|READ|SWIPED|CONTACTLESS|ENDING|IN|NO|X{2,16}(?!X)';

/** Tested in order against a row's label: its words of two letters or more, in upper case. */
export const ROW_KIND_PATTERNS: [RowKind, RegExp][] = [
  [
    'subtotal',
    /SUB ?TOT|SUB ?TT?L|^SUB$|BEFORE TAX|PRE ?TAX|^N[EO]T (?:TOTAL|SALES?|AMOUNT)$|^(?:MERCHANDISE|MDSE|ITEMS?|FOOD)(?: TOTAL)?$/,
  ],
  ['total', createLabelPattern('TOTAL|TOTL?|TTL|BALANCE|BAL|DUE|TO ?PAY', TOTAL_WORDS)],
  ['total', /^(?:TAX BAL|(?:GRAND )?TOTAL (?:INCL\w*|WITH|AFTER) TAX)$/],
  [
    'charged',
    createLabelPattern(
      'AMOUNT|AMT|PURCHASE|USD|CHARGED|PAID|SALE',
      'TOTAL|AUTH|APPROVED|TRANSACTION|YOU|PAYMENT',
    ),
  ],
  [
    'itemDetail',
    /RETURN ?VALUE|REFUND ?VALUE|(?:REG(?:ULAR)?|ORIG(?:INAL)?|LIST|RETAIL|UNIT|WAS|SALE|YOUR) ?PRICE|^(?:REG|REGULARLY|WAS|ORIG|MSRP|TARE)\b(?: DISC| WEIGHT)?$|COMPARE ?AT|COMPARABLE|NEW ?BAL\b/,
  ],
  [
    'otherSum',
    /^(?:TOTAL |NON )?TAXA?BL|TAXABLE (?:AMOUNT|TOTAL)|ELIGIBLE|\bFSA (?:ITEMS|TOTAL|AND|HRA|AMOUNT)|HEALTH ITEM|(?:BEG|END|REMAINING|OPENING|CLOSING|ORIGINAL|PREVIOUS|CARD|POINTS?|AVAILABLE) ?BAL|SUGGESTED|EARNED|CASH ?BACK|YEAR TO DATE/,
  ],
  [
    'discount',
    /DISCOUNT|COUPON|\bCPN\b|SAVINGS?\b|SAVED|^DISC\b|\bPROMO(?:TIONS?)?\b|CARTWHEE|PRICING|MARKDOWN|\bBOGO\b|REBATE|PRICE ?(?:CUT|MATCH|OVERRIDE)|^OFF(?: CIRCLE)?$|^(?:YOU )?SAVE$/,
  ],
  ['tax', /^(?!CRV|.*NON TAX).*\b[TI]AX(?:ES)?\b|(?:SALES?|TOTAL|STATE|ITEM)TAX|^(?:TX|[GHP]ST|VAT)$/],
  [
    'surcharge',
    /^(?:ADD |TOTAL )?TIP\b(?: AMOUNT)?$|GRATUITY|(?:SERVICE|SVC|DELIVERY) ?(?:CHARGE|CHG|FEE)|SURCHARGE|^(?:\w+ )?(?:SHIPPING|DELIVERY)(?: (?:AND )?HANDLING)?$/,
  ],
  ['change', /^(?:CASH |YOUR |TOTAL )?(?:CHANGE|CHNG)(?: ?DUE| BACK| AMOUNT| USD| [A-Z]{2})?$/],
  [
    'cash',
    /^(?:PAID |TENDER )?CASH(?: ?(?:TEND\w*|PAID|PAYMENT|RECEIVED|AMOUNT|USD|[A-Z]{2}))?$|^(?:AMOUNT |AMT )?TENDER(?:ED)?$/,
  ],
  ['tender', createLabelPattern(TENDER_NAMES, TENDER_WORDS)],
];

/** A label with TOTAL and other words: an item such as COLGATE TOTAL, or a restaurant's own wording. */
export const LOOSE_TOTAL = /TOTAL$|^TOTAL\b(?!.*(?:ITEM|NUMBER|QTY|POINTS|SOLD|RX))/;
