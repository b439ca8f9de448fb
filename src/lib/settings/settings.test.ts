import { openTestContext, restartApp } from '@test/fixtures/testContext';

import { loadSettings, saveSettings } from './settings';
import { DEFAULT_SETTINGS } from './types';

test('changed settings persist across a restart, and the others keep their defaults', async () => {
  const context = await openTestContext();

  await saveSettings(context, { language: 'zh', remindersEnabled: false });
  await saveSettings(context, { reminderTime: '18:30' });

  expect(await loadSettings(await restartApp(context))).toEqual({
    ...DEFAULT_SETTINGS,
    language: 'zh',
    remindersEnabled: false,
    reminderTime: '18:30',
  });
});

test.each(['9:00', '24:00', '09:00:00'])('the reminder time %s is refused', async (reminderTime) => {
  const context = await openTestContext();

  await expect(saveSettings(context, { reminderTime })).rejects.toBeDefined();

  expect(await loadSettings(context)).toEqual(DEFAULT_SETTINGS);
});
