// Prints what Review would prefill for each OCR file, one JSON line per file. docs/scanning.md has the formats.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import * as z from 'zod/mini';

import { evaluateDraft } from '@/lib/deadlines/evaluateDraft';
import { resolveReceiptState } from '@/lib/deadlines/receiptState';
import type { Deadline } from '@/lib/deadlines/types';
import { createDraft } from '@/lib/drafts/createDraft';
import { maskDigits } from '@/lib/parsing/masking';
import { exceedsLineLimit, MAX_LINE_COUNT, parseReceipt } from '@/lib/parsing/parseReceipt';
import { buildRows } from '@/lib/parsing/rows';
import type { OcrLine } from '@/lib/parsing/types';
import { bundledCatalog } from '@/lib/policies/catalog';
import type { ReceiptDraft } from '@/lib/receipts/types';

z.config(z.locales.en());

const pointSchema = z.object({ x: z.number(), y: z.number() });
const inputSchema = z.object({
  today: z.iso.date(),
  lines: z.optional(z.array(z.object({ text: z.string(), cornerPoints: z.nullish(z.array(pointSchema)) }))),
  text: z.optional(z.string()),
});

function readInput(path: string): { today: string; lines: OcrLine[] } {
  const result = inputSchema.safeParse(JSON.parse(new TextDecoder().decode(readFileSync(path))));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  const { today, text } = result.data;
  const lines =
    result.data.lines?.map((line) => ({ text: line.text, cornerPoints: line.cornerPoints ?? undefined })) ??
    text?.split('\n').map((row) => ({ text: row }));
  if (!lines) throw new Error('expected "lines" or "text"');
  if (exceedsLineLimit(lines)) throw new Error(`${lines.length} lines exceed the limit of ${MAX_LINE_COUNT}`);
  return { today, lines };
}

function getEarliestPrintedDate(draft: ReceiptDraft): string | null {
  const terms = [draft, ...draft.items].map(({ printedReturn }) => printedReturn?.term);
  return terms.flatMap((term) => (term?.kind === 'date' ? term.date : [])).sort()[0] ?? null;
}

function formatDeadline(deadline: Deadline): string | null {
  if (deadline.kind === 'date') return deadline.date;
  return deadline.kind === 'unlimited' ? 'unlimited' : null;
}

function scanFile(path: string) {
  const { today, lines } = readInput(path);
  const catalog = bundledCatalog;
  const parsed = parseReceipt(buildRows(lines), { today, catalog });
  const draft = createDraft(parsed, { catalog, preferences: [], createId: randomUUID });
  const evaluated = evaluateDraft(catalog, draft);
  const items = evaluated.items.map((item) => ({ ...item, status: 'open' as const }));
  const state = resolveReceiptState({ status: 'open', deadline: evaluated.deadline, items }, today);
  return {
    merchant: draft.merchant || null,
    policyId: draft.policyId,
    purchaseDate: draft.purchaseDate,
    deliveryDate: draft.deliveryDate,
    printedReturnDate: getEarliestPrintedDate(draft),
    totalCents: draft.totalCents,
    cardLast4: draft.cardLast4,
    items: draft.items.map(({ name, priceCents }) => ({ name, priceCents })),
    ocrText: draft.ocrText,
    deadline: formatDeadline(state.deadline),
  };
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run --silent scan -- FILE...');
  process.exitCode = 2;
}
for (const path of paths) {
  try {
    console.log(JSON.stringify(scanFile(path)));
  } catch (error) {
    // A JSON syntax error quotes the file, which may hold a card number.
    console.error(`${path}: ${maskDigits(error instanceof Error ? error.message : String(error))}`);
    process.exitCode = 1;
  }
}
