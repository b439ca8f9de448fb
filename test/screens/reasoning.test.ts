import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { matchUncoveredStore } from '@/lib/policies/matchStore';
import { buildDraft } from '@test/factories/drafts';
import { buildCatalog, buildPolicy } from '@test/factories/policies';
import { pressButton, pressLink } from '@test/support/actions';
import { testCatalog } from '@test/support/receipts';
import { createServices, openDetail, renderApp } from '@test/support/renderApp';
import { listReminderDates } from '@test/support/storedState';

/** Opens a purchase of 2025-03-01 at a "Store A" that has `policyOverrides`. */
async function openDetailUnder(policyOverrides, draftOverrides) {
  const draft = buildDraft(draftOverrides);
  const policyCatalog = buildCatalog([buildPolicy(policyOverrides)]);
  return renderApp(await createServices([draft], { policyCatalog }), `/receipts/${draft.id}`);
}

test('a membership is a step of the reasoning', async () => {
  const membership = { id: 'club', programName: 'A Club', extraDays: 15, excludedCategoryIds: [] };
  await openDetailUnder({ membershipRules: [membership] }, { membershipId: 'club' });

  expect(screen.getByText('+15 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mar 1, 2025 plus 45 days is Apr 15, 2025')).toBeOnTheScreen();
});

test('a holiday rule is a step of the reasoning', async () => {
  const seasonalRule = {
    purchaseFrom: '2025-02-15',
    purchaseTo: '2025-03-15',
    lastDay: '2025-04-30',
    mode: 'extend',
    categoryIds: null,
    excludedCategoryIds: [],
  };
  await openDetailUnder({ seasonalRules: [seasonalRule] });

  expect(screen.getByText('Extended to Apr 30, 2025')).toBeOnTheScreen();
  expect(screen.getByText('Wed, Apr 30')).toBeOnTheScreen();
});

test('a store that counts the purchase as day 1 says so', async () => {
  await openDetailUnder({ dayCounting: 'inclusiveOfStart' });

  expect(screen.getByText('The store counts Mar 1 as day 1.')).toBeOnTheScreen();
  expect(screen.getByText('Sun, Mar 30')).toBeOnTheScreen();
});

test('a store without a time limit gives no date and no reminders', async () => {
  const services = await openDetailUnder({ windowDays: null });

  expect(screen.getByText('No time limit')).toBeOnTheScreen();
  expect(listReminderDates(services)).toEqual([]);
});

test('a policy verified over 180 days before the purchase gets a caution', async () => {
  await openDetailUnder({ verifiedOn: '2024-06-01' });

  expect(screen.getByText('The policy may have changed')).toBeOnTheScreen();
});

test('the non-returnable goods of the store are readable without the browser', async () => {
  await openDetailUnder({ nonReturnableIds: ['giftCards'] });
  await pressButton(/^Conditions and exceptions/);

  expect(screen.getByText(/^Gift/)).toBeOnTheScreen();
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test('an uncovered store links to its own policy page', async () => {
  await openDetail(buildDraft({ merchant: 'ALDI', policyId: null }));
  await pressLink(/own policy page$/);

  expect(openBrowserAsync).toHaveBeenCalledWith(matchUncoveredStore(testCatalog, 'ALDI').policyUrl);
});
