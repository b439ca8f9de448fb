import { screen } from '@testing-library/react-native';

import { buildDraft } from '@test/factories/drafts';
import { createMegamartDraft } from '@test/fixtures/drafts';
import { enterText, pressButton, scanReceipt, tapNotification } from '@test/support/actions';
import { buildDueDraft } from '@test/support/receipts';
import { createServices, openList, renderApp } from '@test/support/renderApp';

const draft = buildDraft({ id: 'saved' });

async function launchByTap(receiptId) {
  const services = await createServices([draft]);
  services.reminderScheduler.tapNotification(receiptId);
  await renderApp(services);
}

test('a tap in the running app opens the receipt', async () => {
  await tapNotification(await openList(draft), 'saved');

  expect(screen).toHavePathname('/receipts/saved');
});

test('a tap while another receipt is open shows the tapped one', async () => {
  const services = await openList(draft, buildDueDraft('Bakery', '2025-03-20'));
  await pressButton(/^Bakery,/);
  await tapNotification(services, 'saved');

  expect(screen.getByRole('heading', { name: 'Store A' })).toBeOnTheScreen();
});

test('during Review, the form can still be saved after editing the tapped receipt', async () => {
  const services = await openList(buildDueDraft('Bakery', '2025-03-20'));
  await scanReceipt(services);
  await tapNotification(services, 'Bakery');
  await pressButton('Edit');
  await pressButton('Close');
  await pressButton('Back');
  await pressButton('Save');

  expect(screen.getByText('Receipt saved')).toBeOnTheScreen();
  expect(services.photoStorage.files.size).toBe(1);
});

test('during Review, the form can still be saved after revising the tapped receipt', async () => {
  const services = await openList(createMegamartDraft({ items: [] }));
  await scanReceipt(services);
  await tapNotification(services, 'mega');
  await pressButton(/^Apple,/);
  await pressButton('Back');
  await pressButton('Save');

  expect(screen.getByText('Receipt saved')).toBeOnTheScreen();
  expect(services.photoStorage.files.size).toBe(1);
});

test('during Review, deleting the tapped receipt returns to the form', async () => {
  const services = await openList(buildDueDraft('Bakery', '2025-03-20'));
  await scanReceipt(services);
  await tapNotification(services, 'Bakery');
  await pressButton('Delete receipt');
  await pressButton('Delete');

  expect(screen).toHavePathname('/scan');
});

test('after a tap during Edit, going back returns to the form with its entries', async () => {
  const services = await openList(draft, buildDueDraft('Bakery', '2025-03-20'));
  await pressButton(/^Bakery,/);
  await pressButton('Edit');
  await enterText('Total', '31.40');
  await tapNotification(services, 'saved');
  await pressButton('Back');

  expect(screen.getByLabelText('Total')).toHaveDisplayValue('31.40');
});

test('the deletion dialog of one receipt does not carry over to the tapped one', async () => {
  const services = await openList(draft, buildDueDraft('Bakery', '2025-03-20'));
  await tapNotification(services, 'saved');
  await pressButton('Delete receipt');
  await tapNotification(services, 'Bakery');

  expect(screen.getByRole('heading', { name: 'Bakery' })).toBeOnTheScreen();
  expect(screen.queryByText('Delete this receipt?')).toBeNull();
});

test('a tap from a cold start opens the receipt above the list', async () => {
  await launchByTap('saved');
  expect(screen.getByRole('heading', { name: 'Store A' })).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Receipts' })).toBeOnTheScreen();
});

test('a tap for a deleted receipt opens the list', async () => {
  await launchByTap('deleted');

  expect(screen).toHavePathname('/');
  expect(screen.getByRole('heading', { name: 'Receipts' })).toBeOnTheScreen();
});
