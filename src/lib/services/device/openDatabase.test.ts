import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { openDatabase } from './openDatabase';

const mockIosModule = { excludeFromBackup: jest.fn() };
jest.mock('../../../../modules/tillday-ios', () => ({ getIosModule: () => mockIosModule }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => mockIosModule.excludeFromBackup.mockClear());

test('opens the file name that installed releases use', async () => {
  const database = {};
  openDatabaseAsync.mockResolvedValue(database);

  expect(await openDatabase()).toBe(database);
  expect(openDatabaseAsync).toHaveBeenCalledWith('tillday.db');
});

test('sets the backup exclusion before it opens the file, on iOS only', async () => {
  let callsBeforeOpening;
  openDatabaseAsync.mockImplementation(async () => {
    callsBeforeOpening = [...mockIosModule.excludeFromBackup.mock.calls];
  });

  await openDatabase();

  const expectedCalls = Platform.OS === 'ios' ? [[expect.stringMatching(/document\/SQLite\/?$/)]] : [];
  expect(callsBeforeOpening).toEqual(expectedCalls);
});
