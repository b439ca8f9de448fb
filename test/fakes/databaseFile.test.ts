import { FakeDatabaseFile } from './databaseFile';

test('a restart keeps committed rows and rolls back the open transaction, on fake timers', async () => {
  jest.useFakeTimers();
  const file = new FakeDatabaseFile();
  const connection = await file.openConnection();
  await connection.execAsync('CREATE TABLE note (text); INSERT INTO note VALUES (1)');
  await connection.execAsync('BEGIN; INSERT INTO note VALUES (2)');

  const restarted = await file.openConnection();

  expect(await restarted.getAllAsync('SELECT text FROM note', [])).toEqual([{ text: 1 }]);
});

test('deleted text stays in the bytes unless secure_delete is on', async () => {
  const file = new FakeDatabaseFile();
  const connection = await file.openConnection();
  await connection.execAsync("CREATE TABLE note (text); INSERT INTO note VALUES ('first'), ('secret note')");
  await connection.execAsync("DELETE FROM note WHERE text = 'secret note'");

  expect(file.containsText('secret note')).toBe(true);
});
