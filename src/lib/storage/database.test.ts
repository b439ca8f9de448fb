import { FakeDatabaseFile } from '@test/fakes/databaseFile';
import { createMegamartDraft, createShopDraft } from '@test/fixtures/drafts';
import { openTestContext, restartApp } from '@test/fixtures/testContext';

import { saveReceipt } from '@/lib/receipts/saveReceipt';

import { prepareDatabase } from './database';
import { DatabaseVersionError } from './migrations';

test('a database from a later release is refused and left as it is', async () => {
  const context = await openTestContext();
  await saveReceipt(context, createMegamartDraft());
  await context.database.write((sql) => sql.execAsync('PRAGMA user_version = 999'));
  const expectedBytes = context.databaseFile.readBytes();

  await expect(restartApp(context)).rejects.toBeInstanceOf(DatabaseVersionError);

  // The 100-byte header has counters that the fake's copy changes.
  expect(Buffer.compare(context.databaseFile.readBytes().slice(100), expectedBytes.slice(100))).toBe(0);
});

test('a file that is not a database is refused, not replaced', async () => {
  const databaseFile = new FakeDatabaseFile(Buffer.from('not a database'.repeat(500)));

  await expect(openTestContext({ databaseFile })).rejects.toThrow('file is not a database');
});

test('a migration that fails halfway changes nothing', async () => {
  const sql = await new FakeDatabaseFile().openConnection();
  await sql.execAsync('CREATE TABLE settings (conflicting)');

  await expect(prepareDatabase(sql)).rejects.toThrow('already exists');

  expect(await sql.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([{ name: 'settings' }]);
  expect(await sql.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 0 }]);
});

test('a read never sees the rows of a transaction that rolls back', async () => {
  const { database } = await openTestContext();
  let pendingRead;

  const failedWrite = database.write(async (sql) => {
    await sql.runAsync(`INSERT INTO settings VALUES ('language', '"es"')`, []);
    pendingRead = database.read((reader) => reader.getAllAsync('SELECT * FROM settings', []));
    await sql.runAsync('INSERT INTO missingTable VALUES (1)', []);
  });

  await expect(failedWrite).rejects.toThrow('no such table');
  expect(await pendingRead).toEqual([]);
});

test('deadlineMode and computedDeadline follow the stored deadline', async () => {
  const context = await openTestContext();
  await saveReceipt(context, createMegamartDraft());
  await saveReceipt(context, createShopDraft('2025-03-20'));
  await saveReceipt(context, createShopDraft('', { id: 'unknown', manualDeadline: null }));

  const rows = await context.database.read((sql) =>
    sql.getAllAsync('SELECT deadlineMode, computedDeadline FROM receipts ORDER BY id', []),
  );

  expect(rows).toEqual([
    { deadlineMode: 'policy', computedDeadline: '2025-05-30' },
    { deadlineMode: 'manual', computedDeadline: '2025-03-20' },
    { deadlineMode: 'unknown', computedDeadline: null },
  ]);
});
