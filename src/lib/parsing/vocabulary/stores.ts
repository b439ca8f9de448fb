/**
 * Catalog stores whose name is also a common word, a person, a city, or a brand that other stores sell. The name
 * counts only where a store prints its own: alone at the top, or after "Thank you for shopping at".
 */
export const AMBIGUOUS_STORE_IDS = new Set(
  `adidas aldi amazon apple at-home bjs burlington calvin-klein carters chewy coach columbia converse crocs dell
  dicks-sporting-goods express free-people gap google-store hollister hp journeys kay kirklands lego lenovo levis
  lowes marshalls michaels microsoft-store nike ollies oreilly-auto-parts pandora patagonia puma rei ross samsung
  skechers staples target tommy-hilfiger under-armour world-market zara american-eagle`.split(/\s+/),
);

/** May follow an ambiguous name without making it another business. */
export const STORE_SUFFIX =
  /^(?:STORES?|FACTORY|OUTLET|RETAIL|CLEARANCE|KIDS|INC|LLC|USA|COM|ORDERS?|RECEIPT|HOME|CENTERS?|GREATLAND|T|NO|\d+)$/;

/** Slogans, programs and receipt formats that only one store prints, tested without spaces or punctuation. */
export const STORE_SIGNATURES: Record<string, RegExp> = {
  amazon: /ORDER(?:NUMBER)?11\d{15}(?!\d)|AMAZONCOMORDER/,
  apple: /APPLECOMRETAIL/,
  'best-buy': /MYBESTBUY|REWARDZONE/,
  costco: /WHSE\d{1,4}TRM|^[A-Z]?WH[O0I]{1,2}LESALE\n/,
  cvs: /EXTRACARE(?:CARD|SAVINGS|COUPON)|EXTRABUCKS|CVSHEALTH|TRN\d{4}CSHR\d{7}STR/,
  'dollar-general': /DGCUSTOMERFIRST|SAVETIMESAVEMONEY/,
  'home-depot': /HOWDOERS|^GETMOREDONE$|MORESAVINGMOREDOING|^MOREDOING$|PROXTRA|POLICYIDDAYS/m,
  kohls: /KOHLSCASH/,
  kroger: /KROGERPLUS/,
  lowes: /LOWESHOMECENTERS|MYLOWES/,
  menards: /^SAVEBIGMONEY$/m,
  publix: /SHOPPINGISAPLEASURE/,
  ross: /DRESSFORLESS|TELLROSS|ROSSLISTENS/,
  'sams-club': /SA[MN]SCLUB|^SA[MN]S\n(?:.*\n){0,3}CLUBMANAGER/m,
  target:
    /^EXPECTMORE(?:PAY|$)|MOREPAYLESS|TARGET(?:CIRCLE|RUN|REDCARD)|INFORMTARGET|^CARTWHEE[L1]\d|^REC2\d{17}|VCD\d{9}/m,
  walgreens: /MYWALGREENS|RFN\d{20}|CORNEROFHAPPY/,
  walmart:
    /SAVEMONEYLIVE|^SAVE.{4,8}BETTER$|^SA.{4,7}LIVEBE|^ALWAYSLOWPRICES|LOWPRICESYOUCANTRUST|WMSUPERCENTER|^ST\d{4,5}[O0]P\d{4,8}TE\d/m,
  'whole-foods-market': /WFMCOM|AMERICASHEALTHIESTGROCERY/,
};

/** Chains outside the catalog. Knowing them repairs a misread logo and drops the branch from the name. */
export const OTHER_CHAIN_NAMES = `
  7-Eleven, 99 Ranch Market, Albertsons, Applebee's, Arby's, Bed Bath & Beyond, Buffalo Wild Wings,
  Burger King, Carl's Jr., Cheesecake Factory, Chevron, Chick-fil-A, Chili's, Chipotle, Circle K, Cracker Barrel,
  Dairy Queen, Del Taco, Denny's, Domino's, Duane Reade, Dunkin', El Pollo Loco, Family Dollar, Five Guys, Food 4 Less,
  Food Lion, Forever 21, Fred Meyer, Fry's Electronics, Gelson's, Giant Eagle, Goodwill, Grocery Outlet, H-E-B, H Mart,
  Hannaford, Hard Rock Cafe, Harris Teeter, Hy-Vee, IHOP, In-N-Out, Jack in the Box, Jamba Juice, Jersey Mike's,
  Jimmy John's, Jo-Ann, KFC, King Soopers, Kmart, Little Caesars, McDonald's, Neiman Marcus, Olive Garden,
  Outback Steakhouse, Panda Express, Panera Bread, Papa John's, Party City, Peet's Coffee, Pizza Hut, Popeyes, Ralphs,
  Red Lobster, Red Robin, Rite Aid, Save Mart, Sears, Shake Shack, ShopRite, Smart & Final, Sprouts Farmers Market,
  Speedway, Starbucks, Stater Bros., Stop & Shop, Subway, Taco Bell, Texas Roadhouse, Total Wine & More, Toys R Us, Trader Joe's,
  Vons, Waffle House, Wegmans, Wendy's, Whataburger, WinCo Foods, Winn-Dixie, Hallmark
`
  .trim()
  .split(/,\s+/);
