import '@test/setup/routeTests';

import { act, renderRouter } from 'expo-router/testing-library';
import { Profiler, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import { ServicesContext } from '@/hooks/useServices';
import { openAppContext } from '@/lib/receipts/appContext';
import { saveReceipt } from '@/lib/receipts/saveReceipt';
import type { ReceiptDraft } from '@/lib/receipts/types';
import { createFakeServices, type FakeServiceOverrides, type FakeServices } from '@test/fakes/services';

import { testCatalog } from './receipts';

/** Covers the zero-delay timers of React Query and one animation frame. */
const FRAME_MS = 20;

let commitCount = 0;

/** Runs promises and short timers until React stops committing. */
export async function flushUpdates() {
  let previousCount;
  do {
    previousCount = commitCount;
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  } while (commitCount !== previousCount);
}

/** The fakes of the preset's platform at noon on 2025-03-01 in New York, with `drafts` saved by an earlier run. */
export async function createServices(drafts: ReceiptDraft[] = [], overrides?: FakeServiceOverrides) {
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const services = createFakeServices({
    platform,
    policyCatalog: testCatalog,
    openSystemSettings: jest.fn(),
    ...overrides,
  });
  if (drafts.length > 0) {
    const context = await openAppContext(services);
    for (const draft of drafts) await saveReceipt(context, draft);
  }
  return services;
}

/** Launches the real routes on `services`, under fake timers. */
export async function renderApp(services: FakeServices, initialUrl = '/') {
  const wrapper = ({ children }: PropsWithChildren) => (
    <Profiler id="app" onRender={() => (commitCount += 1)}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </Profiler>
  );
  renderRouter('./src/app', { initialUrl, wrapper });
  await flushUpdates();
  return services;
}

export async function openList(...drafts: ReceiptDraft[]) {
  return renderApp(await createServices(drafts));
}

export async function openDetail(draft: ReceiptDraft) {
  return renderApp(await createServices([draft]), `/receipts/${draft.id}`);
}

export async function openSettings(...drafts: ReceiptDraft[]) {
  return renderApp(await createServices(drafts), '/settings');
}
