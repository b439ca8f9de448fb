import { File, Paths } from 'expo-file-system';

import { errorLog } from './errorLog';

const logFile = new File(Paths.cache, 'errors.log');

beforeEach(() => errorLog.clear());
afterEach(() => jest.restoreAllMocks());

test("records the operation and the error's name and code, without its message", () => {
  errorLog.recordError('saveReceipt', Object.assign(new TypeError('VISA 4821'), { code: 'ERR_SQLITE' }));

  expect(logFile.textSync()).toMatch(/^\S+ saveReceipt: TypeError ERR_SQLITE$/);
});

test('records only the type of a thrown string', () => {
  errorLog.recordError('scanPhoto', 'VISA 4821');

  expect(logFile.textSync()).toMatch(/^\S+ scanPhoto: string$/);
});

test('keeps the latest 200 entries', () => {
  for (let index = 0; index < 205; index++) errorLog.recordError(`operation${index}`, new Error());

  const entries = logFile.textSync().split('\n');
  expect(entries).toHaveLength(200);
  expect(entries[0]).toMatch('operation5:');
});

test('does not throw when the disk is full', () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left');
  });

  expect(() => errorLog.recordError('saveReceipt', new Error())).not.toThrow();
});

test('deletes the log file', () => {
  errorLog.recordError('saveReceipt', new Error());

  errorLog.clear();

  expect(logFile.exists).toBe(false);
});
