export const MONTH_NAMES = [
  'JANUARY',
  'FEBRUARY',
  'MARCH',
  'APRIL',
  'MAY',
  'JUNE',
  'JULY',
  'AUGUST',
  'SEPTEMBER',
  'OCTOBER',
  'NOVEMBER',
  'DECEMBER',
];

/** May stand between a label and its date. */
export const DATE_FILLER =
  /(?:\b(?:MON|TUES?|WED(?:NES)?|THU(?:RS?)?|FRI|SAT(?:UR)?|SUN)(?:DAY)?\b|[\s:,.(*#-]){1,12}$/;

// Each label below is tested against the text that ends directly before a date.

export const PURCHASE_LABEL =
  /(?:(?:ORDER|PURCHASE|SALE|TRANS(?:ACTION)?|RECEIPT|BUS\.?) ?DATE|DATE (?:OF (?:PURCHASE|SALE|ORDER)|ORDERED|PLACED)|PLACED|ORDERED|PURCHASED|SOLD|PAID)(?: ON)?$/;

export const PLAIN_DATE_LABEL = /\bDATE(?: ?\/ ?TIME)?$/;

export const DELIVERY_LABEL = /(?:\bDELIVERED|DELIVERY DATE|DELIVERY COMPLETED?|\bARRIVED)(?: ON)?$/;

/** Makes a delivery date a forecast. */
export const ESTIMATE_WORD =
  /ESTIMATE|\bEST\b|EXPECTED|SCHEDULED|GUARANTEED|REQUESTED|\b(?:BE|GET IT|NOT) DELIVERED/;

/** Introduces the last day of something: of returns, if the sentence is about returns. */
export const LAST_DAY_LABEL =
  /(?:THRU|THROU\w{0,3}|UNTIL|\bTILL?|\b[B8]Y|BEFORE|LATER THAN|UP TO|EXPIRES?|EXPIRATION|\bEXP|ENDS|CLOSE[SD]|DEADLINE|LAST DAY[A-Z /]{0,28}|RETURN DATE)(?: ON| IS| DATE| OF| AFTER)?$|\bNO (?:RETURNS?|REFUNDS?)[A-Z /]{0,24} AFTER$/;

/** Tested against the text directly after a date. */
export const LAST_DAY_SUFFIX = /^ {1,2}(?:IS (?:THE|YOUR) )?LAST DAY (?:TO|FOR) (?:RETURN|REFUND|EXCHANGE)/;

/** Introduces a date that is not the purchase, even with a time beside it. */
export const UNRELATED_LABEL =
  /(?:EXPIR\w*|\bEXP|VALID|THRU|THROUGH|UNTIL|BEFORE|AFTER|BETWEEN|AS OF|SINCE|STARTS?|STARTING|BEGIN\w*|\bENDS?|ENDING|EFFECTIVE|BIRTH\w*|\bDOB|ARRIV\w+|DELIVERY|SHIP\w*|PICK ?UP|READY|\bDUE|RENEW\w*|PROMISED|REDEEM\w*|(?:USE|SELL|BEST|ENTER|COMPLETE) BY)(?: ON| BY| DATE| FROM)?$/;

/** The text between the two dates of a period. */
export const RANGE_CONNECTOR = /^[\s,]{0,3}(?:-|TO|AND|&|THRU|THROUGH)\s{0,3}$/;

export const RETURN_WORD = /RETURN|REFUND|EXCHANGE|POLICY EXPIR|RECEIPT EXPIR/g;

/** Subjects other than returns that have an expiry date. */
export const OFFER_WORD =
  /COUPON|OFFER|SURVEY|FEEDBACK|SWEEPSTAKE|TO WIN|POINTS|REWARD|BUCKS|'S CASH|SUPER ?CASH|CERTIFICATE|REDEEM|REBATE|PROMO|[%\d] ?OFF\b|NEXT (?:PURCHASE|VISIT|ORDER)|ADJUST|PRICE ?MATCH|WARRANTY|MEMBERSHIP|TRIAL|LAYAWAY|PICK ?UP/g;

/** The heading of a table whose rows end in a last day for returns. */
export const RETURN_TABLE_HEADING = /POLICY ?EXPIRES|RETURN POLICY DEFINITIONS/;
