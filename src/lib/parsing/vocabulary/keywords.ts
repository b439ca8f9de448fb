/** Words that rules depend on. A misreading of one is restored before any rule sees it. */
export const KEYWORDS = `
  TOTAL SUBTOTAL BALANCE AMOUNT TAXABLE GRATUITY CASH CHANGE TEND TENDER PAYMENT PURCHASE PURCHASES PURCHASED
  VISA MASTER MASTERCARD AMEX DISCOVER DEBIT CREDIT CARD ACCT ACCOUNT GIFT MEMBER REWARDS
  DISCOUNT COUPON SAVINGS SAVED REGULAR PRICE VALUE ITEM ITEMS FINAL SALE SALES VOID
  RETURN RETURNS RETURNED REFUND REFUNDS EXCHANGE EXCHANGES POLICY EXPIRES THRU THROUGH UNTIL WITHIN DAYS RECEIPT
  DELIVERED DATE WELCOME THANK SHOPPING STORE MANAGER CASHIER SURVEY FEEDBACK
  JANUARY FEBRUARY MARCH APRIL JUNE JULY AUGUST SEPTEMBER OCTOBER NOVEMBER DECEMBER
`
  .trim()
  .split(/\s+/);

/**
 * Keywords that few ordinary words resemble, with the number of arbitrary edits that each tolerates. A misreading
 * still contains `fragment`, which skips the edit distance for other words.
 */
export const EDIT_TOLERANT_KEYWORDS = [
  { keyword: 'SUBTOTAL', editLimit: 2, fragment: /^[S5]U|U[B8]|[TI][O0][TI]/ },
  { keyword: 'MASTERCARD', editLimit: 2, fragment: /AST|CARD/ },
  { keyword: 'DISCOUNT', editLimit: 1, fragment: /^D[I1]S|UN[TI]$/ },
  { keyword: 'TOTAL', editLimit: 1, fragment: /^[TI][O0]|A[LI1]$/ },
  { keyword: 'RETURN', editLimit: 1, fragment: /^RE[TI]|URN$/ },
  { keyword: 'EXPIRES', editLimit: 1, fragment: /^EXP|RES$/ },
  { keyword: 'BALANCE', editLimit: 1, fragment: /^BAL|NCE$/ },
];

/** Ordinary words that would otherwise be taken for a misread keyword. */
export const ORDINARY_WORDS = `
  TONAL VALANCE EMPIRES EXPIRED EXPIRE CORD CARE CORE SOLE SOLD SOLES DOLE DALE LAND LEND STARE STOOL VALVE MISTER
`
  .trim()
  .split(/\s+/);
