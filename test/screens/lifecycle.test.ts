import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { buildDraft } from '@test/factories/drafts';
import { createMegamartDraft } from '@test/fixtures/drafts';
import { takeConsoleMessages } from '@test/setup/routeTests';
import { advanceTime, getButton, pressButton, returnToForeground } from '@test/support/actions';
import { buildDueDraft } from '@test/support/receipts';
import { createServices, openList, renderApp } from '@test/support/renderApp';
import { listReminderDates } from '@test/support/storedState';

const draft = buildDraft({ id: 'saved' });

describe('time', () => {
  test('statuses roll over at local midnight while the app is open', async () => {
    const services = await openList(buildDueDraft('Bakery', '2025-03-02'));
    await advanceTime(services, 11.9 * millisecondsInHour);
    expect(getButton(/^Bakery.*Due soon/)).toBeOnTheScreen();

    await advanceTime(services, 0.1 * millisecondsInHour);
    expect(getButton(/^Bakery.*Last day/)).toBeOnTheScreen();
  });

  test('after the first item deadline has passed, the foreground shows the next one', async () => {
    const { clock } = await openList(createMegamartDraft());
    clock.setTime('2025-03-16T12:00:00-04:00');
    await returnToForeground();

    expect(getButton(/^Megamart.*last day May 30, 2025$/)).toBeOnTheScreen();
  });

  test('the foreground moves the reminders to a new time zone', async () => {
    const { clock, reminderScheduler } = await openList(draft);
    clock.setTimeZone('America/Los_Angeles');
    await returnToForeground();

    expect(reminderScheduler.listScheduled()[0].fireAt).toBe(Date.parse('2025-03-24T09:00:00-07:00'));
  });
});

test('the foreground schedules reminders that were allowed in the system settings', async () => {
  const services = await createServices([draft]);
  await services.reminderScheduler.cancelAll();
  services.reminderScheduler.permission = 'denied';
  await renderApp(services);
  services.reminderScheduler.permission = 'granted';
  await returnToForeground();

  expect(listReminderDates(services)).toHaveLength(4);
  expect(screen.queryByText('Reminders are off')).toBeNull();
});

describe('failures', () => {
  test('a database that cannot open shows an error, and Retry opens it with its receipts', async () => {
    const services = await createServices([draft]);
    jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    await renderApp(services);
    expect(screen.getByText('Couldn’t open your receipts')).toBeOnTheScreen();

    await pressButton('Retry');
    expect(getButton(/^Store A,/)).toBeOnTheScreen();
  });

  test('a failed read of the list shows an error instead of the empty state, and Retry loads it', async () => {
    const services = await createServices([draft]);
    const connection = await services.openDatabase();
    jest.spyOn(services, 'openDatabase').mockResolvedValue(connection);
    await connection.execAsync('ALTER TABLE receipts RENAME TO unreadable');
    await renderApp(services);
    expect(screen.getByText('Couldn’t open your receipts')).toBeOnTheScreen();

    await connection.execAsync('ALTER TABLE unreadable RENAME TO receipts');
    await pressButton('Retry');
    expect(getButton(/^Store A,/)).toBeOnTheScreen();
  });

  test('a database from a newer version asks for an update and is left unchanged', async () => {
    const services = await createServices([draft]);
    await (await services.openDatabase()).execAsync('PRAGMA user_version = 999');
    const bytes = Buffer.from(services.databaseFile.readBytes());
    await renderApp(services);

    expect(screen.getByText('Update Tillday to continue')).toBeOnTheScreen();
    expect(bytes.equals(services.databaseFile.readBytes())).toBe(true);
  });

  test('a render error is logged and shows the error boundary, whose Retry restores the app', async () => {
    const services = await createServices([draft]);
    const error = new Error('Render failed');
    const hostSpy = jest.spyOn(services.photoRedactor, 'Host').mockImplementation(() => {
      throw error;
    });
    await renderApp(services);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(services.errorLog.entries).toContainEqual({ operation: 'render', error });
    expect(takeConsoleMessages()).toEqual([expect.stringContaining(error.message)]);

    hostSpy.mockReturnValue(null);
    await pressButton('Retry');
    expect(getButton(/^Store A,/)).toBeOnTheScreen();
  });
});
