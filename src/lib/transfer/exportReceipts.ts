import { MASK_CHARACTER } from '@/lib/parsing/masking';
import { PAYMENT_CARD_NAME } from '@/lib/parsing/vocabulary/cards';
import type { AppContext } from '@/lib/receipts/appContext';
import { maskReceipt } from '@/lib/receipts/maskReceipt';
import type { Receipt } from '@/lib/receipts/types';
import { getToday } from '@/lib/services/today';
import { selectReceipts } from '@/lib/storage/receiptReads';
import { selectStorePreferences } from '@/lib/storage/storePreferenceRows';

import { EXPORT_FORMAT, EXPORT_VERSION, type ExportedReceipt, type ExportFile } from './exportFormat';

const MASKED_GROUP = MASK_CHARACTER.repeat(4);
/** Stored text has no longer run of digits. */
const FOUR_DIGITS = /\d{4}/g;
const FOUR_DIGITS_EXCEPT_YEAR = /(?!(?<=\d[/.-]|\d,? )20\d\d)\d{4}/g;
const MASKED_PREFIX = new RegExp(`[${MASK_CHARACTER}*X#]{3}[ -]?\\d`, 'i');

/** A name keeps a model number such as RTX 4070, unless it is this receipt's card or the name looks like a card. */
function maskCardInName(name: string, cardLast4: string | null): string {
  const isCardRow = MASKED_PREFIX.test(name) || PAYMENT_CARD_NAME.test(name.toUpperCase());
  return name.replace(FOUR_DIGITS, (digits) => (isCardRow || digits === cardLast4 ? MASKED_GROUP : digits));
}

/** OCR can join a payment line to the row that states the return term, so a quote keeps only its years. */
function maskCardInQuote(quote: string): string {
  return quote.replace(FOUR_DIGITS_EXCEPT_YEAR, MASKED_GROUP);
}

function removeLocalData({ cardLast4, photoFileNames, ocrText, ...receipt }: Receipt): ExportedReceipt {
  return maskReceipt(receipt, (name) => maskCardInName(name, cardLast4), maskCardInQuote);
}

/** Offers every receipt and store preference through the share sheet, without photos, OCR text or card digits. */
export async function exportReceipts({ database, fileTransfer, clock }: AppContext): Promise<void> {
  const receipts = await database.read(selectReceipts);
  const preferences = await database.read(selectStorePreferences);
  const file: ExportFile = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    receipts: receipts.map(removeLocalData),
    // A key is derived from the store's name, so masking the name alone would not remove the digits.
    storePreferences: preferences.filter(({ storeName }) => maskCardInName(storeName, null) === storeName),
  };
  // The temporary file stays until the next launch or write: on Android the receiving app may read it later.
  await fileTransfer.shareFile(`tillday-${getToday(clock)}.json`, JSON.stringify(file));
}
