import type { ParsedReceipt } from '@/lib/parsing/types';
import { MAX_ITEM_COUNT } from '@/lib/receipts/limits';
import type { DraftItem, Receipt, ReceiptDraft } from '@/lib/receipts/types';

import { applyStore } from './applyStore';
import { convertAmount, convertItem, convertPrintedReturn, convertStore } from './parsedValues';
import type { StoreEnvironment } from './rememberedSettings';

export interface DraftEnvironment extends StoreEnvironment {
  createId(): string;
}

export function createEmptyDraft(id: string): ReceiptDraft {
  return {
    id,
    merchant: '',
    policyId: null,
    purchaseDate: null,
    isDeliveredLater: false,
    deliveryDate: null,
    totalCents: null,
    currency: 'USD',
    cardLast4: null,
    membershipId: null,
    manualDeadline: null,
    categoryChoice: 'suggested',
    printedReturn: null,
    items: [],
    photos: [],
    ocrText: '',
  };
}

export function createEmptyItem(id: string): DraftItem {
  return {
    id,
    name: '',
    priceCents: null,
    department: null,
    isFinalSale: false,
    categoryChoice: 'suggested',
    printedReturn: null,
  };
}

/** What Review prefills from a scan. The caller adds the photo. */
export function createDraft(parsed: ParsedReceipt, environment: DraftEnvironment): ReceiptDraft {
  const draft: ReceiptDraft = {
    ...createEmptyDraft(environment.createId()),
    purchaseDate: parsed.purchaseDate,
    isDeliveredLater: parsed.deliveryDate !== null,
    deliveryDate: parsed.deliveryDate,
    totalCents: convertAmount(parsed.totalCents),
    cardLast4: parsed.cardLast4,
    printedReturn: convertPrintedReturn(parsed.printedReturn),
    items: parsed.items.slice(0, MAX_ITEM_COUNT).map((item) => convertItem(item, environment.createId())),
    ocrText: parsed.ocrText,
  };
  return applyStore(draft, convertStore(parsed), environment);
}

/** The editable part of a saved receipt, without its statuses and computed results. */
export function convertToDraft(receipt: Receipt): ReceiptDraft {
  return {
    id: receipt.id,
    merchant: receipt.merchant,
    policyId: receipt.policyId,
    purchaseDate: receipt.purchaseDate,
    isDeliveredLater: receipt.isDeliveredLater,
    deliveryDate: receipt.deliveryDate,
    totalCents: receipt.totalCents,
    currency: receipt.currency,
    cardLast4: receipt.cardLast4,
    membershipId: receipt.membershipId,
    manualDeadline: receipt.manualDeadline,
    categoryChoice: receipt.categoryChoice,
    printedReturn: receipt.printedReturn,
    items: receipt.items.map((item) => ({
      id: item.id,
      name: item.name,
      priceCents: item.priceCents,
      department: item.department,
      isFinalSale: item.isFinalSale,
      categoryChoice: item.categoryChoice,
      printedReturn: item.printedReturn,
    })),
    photos: receipt.photoFileNames.map((fileName) => ({ kind: 'stored', fileName })),
    ocrText: receipt.ocrText,
  };
}
