/** Directly precedes the store's own name. */
export const GREETING =
  /\b(?:WELCO[MN]E ?TO|THANKS?(?: ?YOU)?,? ?FOR ?(?:SHOPPING|DINING|CHOOSING|VISITING|YOUR (?:ORDER|PURCHASE))(?: ?(?:WITH US )?(?:AT|WITH|FROM))?|YOUR (?:ORDER|RECEIPT) FROM)(?: YOUR)?\b ?/i;

/** Follows a greeting without being a name. */
export const GREETING_FILLER = /^(?:US|OUR|WITH|HERE|TODAY|LOCAL|PLEASE)\b/i;

/** The second row of a logo, which completes the name in the first. */
export const BUSINESS_TYPE =
  /^(?:BAKERY|BISTRO|BOUTIQUE|CAFE|COMPANY|DELI|DINER|GRILLE?|HARDWARE|KITCHEN|MARKET|OUTFITTERS|STEAKHOUSE|SUPERMARKET)$/i;

/** Starts with a house number, or names a suite. */
export const STREET_ADDRESS =
  /^#?[A-Z]?\d[\dO-]{0,6} .{0,40}\b(?:ST|STREET|AVE?|AVENUE|RD|ROAD|B[L1]VD|BOULEVARD|DR|DRIVE|HWY|HIGHWAY|PKWY|PARKWAY|WAY|LN|LANE|PIKE|CT|PL|PLACE|PLAZA|BROADWAY|CIRCLE|SQ|SQUARE|ROUTE)\b|^#?[A-Z]?\d[\dO]{1,4} {1,2}[NSEW]\.? |^#?\d[\dO]{2,4} {1,2}[A-Z]|\b(?:SUITE|STE|P\.?O\.? BOX) #?\d/;

const STATE_CODES =
  'AL|AK|AZ|AR|CA|CO|CT|DC|DE|FL|GA|HI|ID|IL|IN|IA|KS|KY|LA|ME|MD|MA|MI|MN|MS|MO|MT|NE|NV|NH|NJ|NM|NY|NC|ND|OH|OK|OR|PA|RI|SC|SD|TN|TX|UT|VT|VA|WA|WV|WI|WY';

/** A city with its state or ZIP code. Without a comma, CO is more often "Company". */
export const CITY = new RegExp(
  String.raw`, ?(?:${STATE_CODES})\b\.?(?: |$)|[A-Z] (?!CO|IN|ME)(?:${STATE_CODES})$|[A-Z0][,.]? {1,2}\d{5}(?:-\d{4})?$`,
);

export const PHONE_NUMBER = /\(?\d{3} ?[-.)] {0,2}\d{3} ?[-. ] ?\d{4}/;

/** A place that is named after a store, or a store that is named as a landmark. */
export const LANDMARK = /\b(?:PLAZA|MALL|SHOPPING CENTER|NEXT TO|ACROSS FROM|NEAR|BEHIND|INSIDE)\b/;

/** Rows at the top of a receipt that are not the store's name. */
export const HEADER_BOILERPLATE =
  /RECEIPT|INVOICE|\bCOPY\b|DUPLICATE|REPRINT|WELCOME|THANK|SURVEY|FEEDBACK|CHANCE|TO WIN|\bID ?#|\b(?:ORDERS?|GUEST|TABLE|CHECK|SERVER|CASHIER|MANAGER|REGISTER|CUSTOMER|MEMBER|TRANSACTION|DATE|TEL|PHONE|HOURS|OPEN|DOWNLOAD|VISIT|TELL US|RETURNS?|DELIVERED|ARRIVING|TOTAL|SUBTOTAL|QTY|AUTH)\b|^(?:STORE|SALE|DINE IN|TO GO|TAKE OUT|ITEMS?|DESCRIPTION)\W*\d*$|\d:\d\d|\d\/\d\d?\/\d\d|WWW|HTTP|@/;

/** Rows that name another store or brand. */
export const THIRD_PARTY_ROW =
  /GIFT ?CARD|\bGC\b|\bPAY\b|MATCH|COMPETITOR|APP ?STORE|GOOGLE PLAY|\bVISA\b|MASTERCARD|SOLD BY/;

/** Domains that receipts print besides the store's own. */
export const THIRD_PARTY_DOMAIN =
  /FACEBOOK|TWITTER|INSTAGRAM|YELP|GMAIL|YAHOO|MEDALLIA|SURVEY|FEEDBACK|LISTENS|^TELL|^TALK|SQUARE|CLOVER|TOASTTAB/;

export const DOMAIN = /([A-Z\d-]{2,40}) ?\. ?(?:C[O0][MN]|NET)\b/g;
