import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createJsonFile } from '../e2e/support/files';
import { describeVariants, test } from './support/variants';

const EXPORT_PATH = path.join(__dirname, '../fixtures/exportV1.json');

describeVariants(() => {
  test('Settings with its sheets, dialog and pages', async ({ app, captureState }) => {
    const { t } = app;
    await app.open('/settings');
    await captureState('settings', app.getText(t('settings.permission.granted')));

    await app.tapControl(t('settings.language'));
    await captureState('settings-language-sheet', app.getHeading(t('settings.language')));
    await app.closeSheet();
    await app.tapControl(t('settings.appearance'));
    await captureState('settings-appearance-sheet', app.getHeading(t('settings.appearance')));
    await app.closeSheet();
    await app.tapControl(t('settings.deleteAll'));
    await captureState('settings-delete-all-dialog', app.getHeading(t('settings.deleteAllTitle')));
    await app.tapControl(t('common.cancel'));

    await app.tapControl(t('privacy.title'));
    await captureState('privacy', app.getHeading(t('privacy.title')));
    await app.goBack();
    await app.tapControl(t('myStores.title'));
    await captureState('my-stores-empty', app.getHeading(t('myStores.emptyTitle')));
  });

  test('Settings with blocked notifications and remembered stores', async ({ app, captureState }) => {
    const { t } = app;
    await app.open('/settings?samples=stress&notifications=denied');
    await captureState('settings-notifications-blocked', app.getText(t('settings.permission.denied')));
    await app.tapControl(t('myStores.title'));
    await captureState('my-stores', app.getText(t('myStores.note')));
  });

  test('Export and import', async ({ app, captureState }) => {
    const { t } = app;
    await app.open('/settings/transfer');
    await captureState('transfer', app.getControl(t('transfer.export')));
    await app.pickFile(t('transfer.import'), createJsonFile(Buffer.from('{}')));
    await captureState('transfer-refused', app.getText(t('transfer.refusedTitle')));
    await app.pickFile(t('transfer.import'), createJsonFile(readFileSync(EXPORT_PATH)));
    await captureState('transfer-imported', app.getText(t('transfer.importedTitle')));
  });

  test('Store policies', async ({ app, captureState }) => {
    const { t } = app;
    await app.open('/settings/policies');
    await captureState('policies', app.getControl('Amazon'));

    const searchField = app.getControl(t('policies.search'), 'searchbox');
    await searchField.fill('kohl');
    await app.tapControl("Kohl's");
    await captureState('policies-sheet', app.getHeading(t('policies.holidayRules')));
    await app.closeSheet();
    await searchField.fill('Juniper Books');
    await captureState('policies-no-results', app.getHeading(t('policies.noResultsTitle')));
  });
});
