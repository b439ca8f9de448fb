import type { ReceiptRow } from './receiptRows';
import { LOOSE_TOTAL, type RowKind } from './vocabulary/rowKinds';

/** Evidence that an amount is the total. Each kind counts once per amount, and the highest sum is selected. */
const EVIDENCE_WEIGHTS = {
  totalLabel: 3,
  firstTotalLabel: 0.5,
  subtotalPlusTax: 2.4,
  /** A labelled total that a later one repeats with tax or a tip added. */
  superseded: -6,
  cashMinusChange: 2.2,
  charged: 2.1,
  tender: 2,
  /** The labelled total is this amount after a "$" that was read as a digit. */
  misreadSymbol: 2,
  looseTotalLabel: 1.5,
  itemsPlusTax: 1.4,
  printed: 0.7,
};
const MIN_SCORE = 2;
/** Tax and surcharge rows follow the subtotal within this many rows. */
const SUMMARY_ROW_COUNT = 10;
/** Bounds the work on a text that repeats its summary. */
const MAX_ROWS_PER_KIND = 6;

type Evidence = keyof typeof EVIDENCE_WEIGHTS;

interface Entry {
  index: number;
  cents: number;
}

const sumCents = (entries: { cents: number }[]) => entries.reduce((sum, { cents }) => sum + cents, 0);

/** A label without an amount takes that of an adjacent row which holds nothing else. */
function getRowCents(rows: ReceiptRow[], index: number): number | null {
  const amount =
    rows[index]?.amount ??
    [rows[index + 1], rows[index - 1]].find((row) => row?.amount?.startIndex === 0)?.amount;
  // A negative total is a refund.
  return !amount || (amount.isNegative && rows[index]?.kind === 'total') ? null : amount.cents;
}

function listEntries(rows: ReceiptRow[], kind: RowKind): Entry[] {
  const entries: Entry[] = [];
  rows.forEach((row, index) => {
    const cents = row.kind === kind ? getRowCents(rows, index) : null;
    if (cents !== null) entries.push({ index, cents });
  });
  return entries.slice(0, MAX_ROWS_PER_KIND);
}

/** The amounts that `base` can come to with the tax, surcharge and discount rows below it. */
function listSums(rows: ReceiptRow[], base: Entry): number[] {
  const following = rows.slice(base.index + 1, base.index + 1 + SUMMARY_ROW_COUNT);
  const endIndex = following.findIndex((row) => ['total', 'subtotal', 'tender', 'cash'].includes(row.kind));
  const summary = endIndex < 0 ? following : following.slice(0, endIndex);
  const listAmounts = (kind: RowKind) => summary.flatMap((row) => (row.kind === kind && row.amount) || []);
  const taxes = listAmounts('tax');
  const surchargeCents = sumCents(listAmounts('surcharge'));
  if (taxes.length === 0 && surchargeCents === 0) return [];
  // The last tax row may be the sum of the others.
  const lastTaxCents = taxes.at(-1)?.cents ?? 0;
  const taxCents = sumCents(taxes) === 2 * lastTaxCents && taxes.length > 1 ? [lastTaxCents] : [];
  const discountCents = sumCents(listAmounts('discount'));
  return [...taxCents, sumCents(taxes)].flatMap((tax) =>
    [discountCents, 0].map((discount) => base.cents + tax + surchargeCents - discount),
  );
}

function collectEvidence(rows: ReceiptRow[], itemSum: Entry): [Evidence, number[]][] {
  const listCents = (kind: RowKind) => listEntries(rows, kind).map((entry) => entry.cents);
  // "Balance due 0.00" follows a payment.
  const totals = listEntries(rows, 'total').filter(
    (entry) => entry.cents > 0 || rows[entry.index]?.label === 'TOTAL',
  );
  const charged = listEntries(rows, 'charged');
  const totalCents = totals.map((entry) => entry.cents);
  const changeCents = listCents('change')[0] ?? 0;
  const paidCents = [...listCents('cash'), ...(changeCents > 0 ? listCents('tender') : [])];
  const printedCents = rows.flatMap((row) => row.amount?.cents ?? []);
  const superseded = [...totals, ...charged].filter((entry) =>
    listSums(rows, entry).some((sum) => sum > entry.cents && totalCents.includes(sum)),
  );
  const looseTotals = rows
    .slice(itemSum.index)
    .filter((row) => row.kind === 'other' && LOOSE_TOTAL.test(row.label));
  return [
    ['totalLabel', totalCents],
    ['firstTotalLabel', totalCents.slice(0, 1)],
    [
      'subtotalPlusTax',
      [...listEntries(rows, 'subtotal'), ...superseded].flatMap((entry) => listSums(rows, entry)),
    ],
    ['superseded', superseded.map((entry) => entry.cents)],
    ['cashMinusChange', listCents('change').length > 0 ? paidCents.map((cents) => cents - changeCents) : []],
    ['charged', charged.map((entry) => entry.cents)],
    ['tender', listCents('tender')],
    ['looseTotalLabel', looseTotals.flatMap((row) => row.amount?.cents ?? [])],
    ['itemsPlusTax', itemSum.cents > 0 ? listSums(rows, itemSum) : []],
    ['printed', printedCents],
  ];
}

/** `itemSum` is the sum of the item prices, at the index of the last item's row. */
export function findTotalCents(rows: ReceiptRow[], itemSum: Entry): number | null {
  const evidence = collectEvidence(rows, itemSum);
  const scores = new Map<number, number>();
  for (const [kind, amounts] of evidence) {
    for (const cents of new Set(amounts)) {
      if (cents > 0 || kind === 'totalLabel')
        scores.set(cents, (scores.get(cents) ?? 0) + EVIDENCE_WEIGHTS[kind]);
    }
  }
  // A "$" is misread as 3, 4, 5 or 8.
  for (const { cents } of listEntries(rows, 'total')) {
    const withoutSymbol = Number(/^[3458](\d{3,})$/.exec(String(cents))?.[1]);
    const score = scores.get(withoutSymbol) ?? 0;
    if (score >= MIN_SCORE)
      scores.set(withoutSymbol, score + EVIDENCE_WEIGHTS.misreadSymbol + EVIDENCE_WEIGHTS.printed);
  }
  const [best] = [...scores].sort((a, b) => b[1] - a[1]);
  return best && best[1] >= MIN_SCORE ? best[0] : null;
}
