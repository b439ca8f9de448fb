export const PAYMENT_CARD_NAME =
  /\b(?:VISA|MASTER ?CARD|MASTER(?=\W*[\dX*•])|M\/?C(?![A-Z])|MCARD|AMEX|AMERICAN ?EXPRESS|DISCOVER|DINERS ?CLUB|JCB|UNION ?PAY|RED ?CARD|CREDIT)(?![A-WYZ]{2})|DEBIT|CREDIT ?CARD/;

/** Names a card without saying which kind. */
export const CARD_LABEL =
  /\b(?:CARD|ACCT|ACCOUNT|PAN|CC)(?: ?(?:NO|NUM|NUMBER))?(?=\W{0,5}[\d*X•])|ENDING (?:IN|WITH)/;

/** Words that a card terminal prints around the card number. */
export const TERMINAL_WORD =
  /CHIP|SWIPE|CONTACTLESS|ENTRY|\bAUTH|APPR[O0V]|\bAID\b|\bCHARGE\b|\bEMV\b|\bTEND/;

export const STORED_VALUE_CARD = /GIFT|\bGC\b|SHOP(?:PING)? ?CARD|(?:STORE|MERCHANDISE) ?CREDIT|\bEBT\b|SBUX/;

/** Cards and numbers that are printed like a payment card. */
export const NON_PAYMENT_CARD =
  /GIFT|LOYALTY|REWARD|MEMBER|EXTRA ?CARE|(?:CLUB|PLUS|BONUS|ADVANTAGE|VALUE|SAVINGS) ?(?:CARD|CUSTOMER)|XTRA|MY ?WA ?[L1I]GREENS|PERKS|SERIA|SURVEY|\bRX\b|PHONE/;

/** The label directly before a number that identifies the transaction rather than the card. */
export const REFERENCE_LABEL =
  /\b(?:REF(?:ERENCE)?|AUTH\w*|APPR\w*|CODE|TERM(?:INAL)?|MERCHANT|[MTA]?ID|TRANS?\w*|SEQ|INVOICE|ORDER|BATCH|TC|STORE|EXP\w*)(?: ?(?:NO|NUMBER))?\W{0,5}$/;
