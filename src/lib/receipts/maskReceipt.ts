import type { PrintedReturn, ReasoningStep } from '@/lib/deadlines/types';

import type { DraftItem } from './types';

type MaskText = (text: string) => string;

interface QuotingFields {
  printedReturn: PrintedReturn | null;
  /** A draft has none. */
  reasoning?: ReasoningStep[];
}

interface TextFields extends QuotingFields {
  merchant: string;
  items: (DraftItem & QuotingFields)[];
}

function maskQuotes<Fields extends QuotingFields>(fields: Fields, maskQuote: MaskText): Fields {
  const { printedReturn, reasoning } = fields;
  return {
    ...fields,
    printedReturn: printedReturn && { ...printedReturn, quote: maskQuote(printedReturn.quote) },
    reasoning: reasoning?.map((step) =>
      step.key === 'printed' ? { ...step, quote: maskQuote(step.quote) } : step,
    ),
  };
}

/** Applies `maskName` to the merchant, item names and departments, and `maskQuote` to the quoted receipt rows. */
export function maskReceipt<Fields extends TextFields>(
  receipt: Fields,
  maskName: MaskText,
  maskQuote = maskName,
): Fields {
  return {
    ...maskQuotes(receipt, maskQuote),
    merchant: maskName(receipt.merchant),
    items: receipt.items.map((item) => ({
      ...maskQuotes(item, maskQuote),
      name: maskName(item.name),
      department: item.department && maskName(item.department),
    })),
  };
}
