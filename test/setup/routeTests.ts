import { getNetworkStateAsync } from 'expo-network';
import { format } from 'node:util';

import { hideToast } from '@/hooks/useToastStore';

import { resetCamera } from './fakeCamera';

const consoleMessages: string[] = [];

/** Returns and clears the warnings and errors logged so far. Any that remain fail the test. */
export function takeConsoleMessages(): string[] {
  return consoleMessages.splice(0);
}

for (const level of ['warn', 'error'] as const) {
  jest.spyOn(console, level).mockImplementation((...values) => consoleMessages.push(format(...values)));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isInternetReachable: true });
  resetCamera();
  hideToast();
});

afterEach(() => {
  expect(takeConsoleMessages()).toEqual([]);
});
