import { formatDate } from '@/lib/formatting/formatters';

import { describeVariants, test } from './support/variants';

describeVariants(() => {
  test('Home without receipts', async ({ app, captureState }) => {
    await app.open();
    await captureState('home-empty', app.getHeading(app.t('home.emptyTitle')));
  });

  test('Home as a list, a calendar and search results', async ({ app, captureState }) => {
    const { t } = app;
    await app.open('/?samples=1');
    await captureState('home-list', app.getControl('Best Buy'));

    await app.tapControl(t('home.calendar'), 'radio');
    await captureState('home-calendar', app.getControl(t('calendar.nextMonth')));
    await app.tapControl(formatDate(app.language, '2027-01-14', 'full'));
    await captureState('home-calendar-empty-day', app.getText(t('home.noDeadlinesOnDay')));

    await app.tapControl(t('home.search'));
    const searchField = app.getControl(t('home.search'), 'searchbox');
    await captureState('home-search-open', searchField);
    await searchField.fill('airpods');
    await captureState('home-search', app.getControl('Target'));
    await searchField.fill('trampoline');
    await captureState('home-search-no-results', app.getHeading(t('home.noResultsTitle')));
  });

  test('Home with long names, two currencies and blocked notifications', async ({ app, captureState }) => {
    await app.open('/?samples=stress&notifications=denied');
    await captureState('home-stress-banner', app.getText(app.t('home.remindersOffTitle')));
  });

  test('Startup failures', async ({ app, captureState }) => {
    await app.open('/?database=error');
    await captureState('failure-database', app.getHeading(app.t('failures.unreadable.title')));
    await app.open('/?database=newer');
    await captureState('failure-newer-version', app.getHeading(app.t('failures.newerVersion.title')));
  });
});
