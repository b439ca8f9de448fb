import { execFileSync } from 'node:child_process';

import * as fc from 'fast-check';

import { bundledCatalog } from '@/lib/policies/catalog';
import { buildDraft, buildPrintedDate } from '@test/factories/drafts';

import { addCalendarDays } from './calendarDate';
import { endsBefore, getDeadlineDate } from './compareDeadlines';
import { computeDeadline } from './computeDeadline';

const SEED = 20270110;
const RUNS_PER_POLICY = 100;

// The range covers both daylight-saving changes of each hemisphere, and the holiday season.
const dateArbitrary = fc
  .noBias(fc.integer({ min: 0, max: 240 }))
  .map((offset) => addCalendarDays('2026-09-01', offset));
const selectionArbitrary = fc.constantFrom('earliest', 'printed', 'policy');
const termArbitrary = fc.oneof(
  dateArbitrary.map((date) => ({ kind: 'date', date })),
  fc.integer({ min: 1, max: 400 }).map((dayCount) => ({ kind: 'days', dayCount })),
);

function createDraftArbitrary(policy) {
  return fc
    .record({
      purchaseDate: dateArbitrary,
      deliveryDelay: fc.option(fc.nat(20)),
      isDeliveredLater: fc.boolean(),
      membershipId: fc.constantFrom(null, ...policy.membershipRules.map(({ id }) => id)),
      categoryChoice: fc.constantFrom(
        'standard',
        ...policy.categoryRules.map(({ categoryId }) => categoryId),
      ),
    })
    .map(({ deliveryDelay, ...fields }) =>
      buildDraft({
        ...fields,
        deliveryDate: deliveryDelay === null ? null : addCalendarDays(fields.purchaseDate, deliveryDelay),
      }),
    );
}

function assertForEveryPolicy(predicate, extraArbitrary = fc.constant(null)) {
  for (const policy of bundledCatalog.policies) {
    fc.assert(
      fc.property(createDraftArbitrary(policy), extraArbitrary, (draft, extra) =>
        predicate(policy, draft, extra),
      ),
      { seed: SEED, numRuns: RUNS_PER_POLICY },
    );
  }
}

const getDeadline = (policy, draft) => computeDeadline(policy, draft, null).deadline;

test('an extending rule never moves the deadline earlier', () => {
  assertForEveryPolicy((policy, draft) => {
    const seasonalRules = policy.seasonalRules.filter(({ mode }) => mode !== 'extend');
    expect(endsBefore(getDeadline(policy, draft), getDeadline({ ...policy, seasonalRules }, draft))).toBe(
      false,
    );
  });
});

test('a membership never moves the deadline earlier', () => {
  assertForEveryPolicy((policy, draft) => {
    expect(
      endsBefore(getDeadline(policy, draft), getDeadline(policy, { ...draft, membershipId: null })),
    ).toBe(false);
  });
});

test('a printed date that the user has not chosen never moves the deadline later', () => {
  assertForEveryPolicy((policy, draft, date) => {
    const printedDeadline = getDeadline(policy, { ...draft, printedReturn: buildPrintedDate(date) });
    expect(endsBefore(getDeadline(policy, draft), printedDeadline)).toBe(false);
  }, dateArbitrary);
});

test("the reasoning's last date is the deadline", () => {
  const overridesArbitrary = fc.record({
    manualDeadline: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, termArbitrary),
    printedReturn: fc.option(
      fc.record({ term: termArbitrary, quote: fc.constant('RETURN BY'), selection: selectionArbitrary }),
      { freq: 2 },
    ),
  });
  assertForEveryPolicy((policy, draft, overrides) => {
    const { deadline, reasoning } = computeDeadline(policy, { ...draft, ...overrides }, null);
    expect(reasoning.findLast((step) => 'date' in step)?.date ?? null).toBe(getDeadlineDate(deadline));
  }, overridesArbitrary);
});

describe('time zones', () => {
  // Jest cannot change the zone of its own process, so each zone runs in a child process.
  const CHILD_SCRIPT = `
    const { computeDeadline } = require(${JSON.stringify(require.resolve('./computeDeadline'))});
    const cases = JSON.parse(require('node:fs').readFileSync(0, 'utf8'));
    const deadlines = cases.map(({ policy, draft }) => computeDeadline(policy, draft, null).deadline);
    console.log(JSON.stringify({ offsetMinutes: new Date('2027-01-10').getTimezoneOffset(), deadlines }));`;
  const cases = bundledCatalog.policies.flatMap((policy, index) =>
    fc
      .sample(createDraftArbitrary(policy), { seed: SEED + index, numRuns: 20 })
      .map((draft) => ({ policy, draft })),
  );

  test.each([
    ['America/Los_Angeles', 480],
    ['America/Santiago', 180],
    ['Australia/Lord_Howe', -660],
    ['Pacific/Kiritimati', -840],
    ['Pacific/Pago_Pago', 660],
  ])('the deadline is the same in %s', (timeZone, offsetMinutes) => {
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', CHILD_SCRIPT], {
      input: JSON.stringify(cases),
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });
    const deadlines = cases.map(({ policy, draft }) => getDeadline(policy, draft));
    expect(JSON.parse(output)).toEqual({ offsetMinutes, deadlines });
  });
});
