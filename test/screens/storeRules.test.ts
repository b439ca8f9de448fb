import { screen } from '@testing-library/react-native';

import { buildDraft, buildItem, buildPrintedDate } from '@test/factories/drafts';
import { createMegamartDraft, createShopDraft } from '@test/fixtures/drafts';
import {
  getButton,
  openReview,
  pressButton,
  pressCheckbox,
  queryButton,
  scanReceipt,
} from '@test/support/actions';
import { buildReceiptText } from '@test/support/receipts';
import { openDetail, openList, openSettings } from '@test/support/renderApp';
import { listReminderDates } from '@test/support/storedState';

const MEMBERSHIP_LABEL = 'I have Megamart Plus';
const megamartText = buildReceiptText({ store: 'MEGAMART' });
const memberDraft = createMegamartDraft({ membershipId: 'plus' });
const ownWindowDraft = createShopDraft('2025-03-15', { manualDeadline: { kind: 'days', dayCount: 14 } });

describe('remembered store settings', () => {
  test('a store without a membership offers none', async () => {
    await openReview();

    expect(screen.queryByRole('checkbox', { name: /^I have/ })).toBeNull();
  });

  test('a checked membership extends the deadline and is remembered for the next receipt', async () => {
    const services = await openReview(megamartText);
    await pressCheckbox(MEMBERSHIP_LABEL);
    await pressButton('Save');
    await pressButton('Back');
    await scanReceipt(services, megamartText);

    expect(screen.getByRole('checkbox', { name: MEMBERSHIP_LABEL })).toBeChecked();
    expect(screen.getByText('Sun, Jun 29')).toBeOnTheScreen();
  });

  test('the own window of an uncovered store applies to its next receipt', async () => {
    const services = await openList(ownWindowDraft);
    await scanReceipt(services, buildReceiptText({ store: 'CORNER SHOP', dateRows: ['02/25/2025 9:00 AM'] }));

    expect(screen.getByText('Tue, Mar 11')).toBeOnTheScreen();
    expect(screen.getByText('Set by you')).toBeOnTheScreen();
  });

  test('My stores lists memberships and own windows', async () => {
    await openSettings(memberDraft, ownWindowDraft);
    await pressButton(/^My stores/);

    expect(screen.getByText('Megamart Plus')).toBeOnTheScreen();
    expect(screen.getByText('14 days from purchase · Set by you')).toBeOnTheScreen();
  });

  test('a membership removed in My stores no longer applies to a new receipt', async () => {
    const services = await openSettings(memberDraft);
    await pressButton(/^My stores/);
    await pressButton('Remove Megamart');
    expect(screen.getByText('Nothing remembered yet')).toBeOnTheScreen();

    await pressButton('Back');
    await pressButton('Back');
    await scanReceipt(services, megamartText);
    expect(screen.getByRole('checkbox', { name: MEMBERSHIP_LABEL })).not.toBeChecked();
  });
});

describe('printed return dates', () => {
  test('a date before the policy deadline is applied, with its quoted row as the reasoning', async () => {
    await openReview(buildReceiptText({ footerRows: ['RETURN BY 03/15/2025'] }));
    expect(screen.getByText('Using Mar 15, from the receipt')).toBeOnTheScreen();

    await pressButton('Save');
    expect(screen.getByText('Sat, Mar 15')).toBeOnTheScreen();
    expect(screen.getByText('“RETURN BY 03/15/2025”')).toBeOnTheScreen();
  });

  test('an applied date can be declined for the policy', async () => {
    await openReview(buildReceiptText({ footerRows: ['RETURN BY 03/15/2025'] }));
    await pressButton('Use the store’s policy');

    expect(screen.getByText('Mon, Mar 31')).toBeOnTheScreen();
  });

  test('a date after the policy deadline is offered, and applies once accepted', async () => {
    const services = await openDetail(buildDraft({ printedReturn: buildPrintedDate('2025-04-15') }));
    expect(screen.getByText('The receipt says Apr 15')).toBeOnTheScreen();
    expect(screen.getByText('Mon, Mar 31')).toBeOnTheScreen();

    await pressButton('Use this date');
    expect(screen.getByText('Tue, Apr 15')).toBeOnTheScreen();
    expect(listReminderDates(services).at(-1)).toBe('2025-04-15');
  });
});

describe('shorter windows', () => {
  const SHORTER_WINDOW_LABEL = 'Apple, Mar 15, 14 days';

  test('choosing one for a receipt without items moves its deadline, and Undo restores it', async () => {
    await openDetail(createMegamartDraft({ items: [] }));
    await pressButton(SHORTER_WINDOW_LABEL);
    expect(screen.getByText('Sat, Mar 15')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(screen.getByText('Fri, May 30')).toBeOnTheScreen();
  });

  test('with several items, it applies only to the chosen one', async () => {
    await openDetail(
      createMegamartDraft({ items: [buildItem({ name: 'MX2D3' }), buildItem({ name: 'Mug' })] }),
    );
    await pressButton(SHORTER_WINDOW_LABEL);
    await pressButton('MX2D3');

    expect(getButton('MX2D3, Apple · Until Mar 15')).toBeOnTheScreen();
    expect(getButton('Mug, Until May 30')).toBeOnTheScreen();
  });

  test('none is listed under a manual deadline', async () => {
    await openDetail(createMegamartDraft({ items: [], manualDeadline: { kind: 'days', dayCount: 45 } }));

    expect(queryButton(/^Apple/)).toBeNull();
  });
});
