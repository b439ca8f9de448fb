import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { AppState, Modal } from 'react-native';

import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import { formatDate } from '@/lib/formatting/formatters';
import type { FakeServices } from '@test/fakes/services';

import { buildReceiptText } from './receipts';
import { flushUpdates, openList } from './renderApp';

type Name = string | RegExp;

/** Queries of the topmost sheet or dialog, or else of the screen: a native modal blocks what is below it. */
function getTopLayer() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return modal ? within(modal) : screen;
}

export function getButton(name: Name) {
  return getTopLayer().getByRole('button', { name });
}

export function queryButton(name: Name) {
  return getTopLayer().queryByRole('button', { name });
}

async function pressControl(role: string, name: Name) {
  await userEvent.press(getTopLayer().getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name: Name) => pressControl('button', name);
export const pressCheckbox = (name: Name) => pressControl('checkbox', name);
export const pressLink = (name: Name) => pressControl('link', name);
export const pressRadio = (name: Name) => pressControl('radio', name);
export const pressSwitch = (name: Name) => pressControl('switch', name);

/** Replaces the text of the input that has `label`. */
export async function enterText(label: Name, text: string) {
  fireEvent.changeText(getTopLayer().getByLabelText(label), text);
  await flushUpdates();
}

/** Presses `date` in the month grid, which must show its month. */
export async function pressDay(date: CalendarDate) {
  await pressButton(new RegExp(`^${formatDate('en', date, 'full')}`));
}

/** From the list: Scan, then the shutter. The recognizer returns `text`. */
export async function scanReceipt({ textRecognizer }: FakeServices, text = buildReceiptText()) {
  textRecognizer.setText(text);
  await pressButton('Scan');
  await pressButton('Take photo');
}

/** Launches a fresh installation and scans `text`. */
export async function openReview(text?: string) {
  const services = await openList();
  await scanReceipt(services, text);
  return services;
}

/** Moves the injected clock and the timers together, as when the app stays open. */
export async function advanceTime({ clock }: FakeServices, milliseconds: number) {
  clock.advanceBy(milliseconds);
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await flushUpdates();
}

export async function returnToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscriptions = calls.filter(
    ([type], index) => type === 'change' && results[index]?.value.remove.mock.calls.length === 0,
  );
  act(() => subscriptions.forEach(([, listener]) => listener('active')));
  await flushUpdates();
}

export async function tapNotification({ reminderScheduler }: FakeServices, receiptId: string | null) {
  act(() => reminderScheduler.tapNotification(receiptId));
  await flushUpdates();
}
