import { getCalendars, getLocales } from 'expo-localization';

import { createPortableServices } from './createPortableServices';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('./RedactionCanvas', () => ({}));

test('follows a change of time zone while the app runs', () => {
  const { clock } = createPortableServices();
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  expect(clock.getTimeZone()).toBe('America/New_York');

  getCalendars.mockReturnValue([{ timeZone: 'Asia/Shanghai' }]);

  expect(clock.getTimeZone()).toBe('Asia/Shanghai');
});

test.each([
  ['GMT+08:00', 'Etc/GMT-8'],
  ['GMT-05:00', 'Etc/GMT+5'],
])('converts the offset id %s to the IANA name %s', (timeZone, expectedName) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(createPortableServices().clock.getTimeZone()).toBe(expectedName);
});

test('lists the language codes in order, without script or region', () => {
  getLocales.mockReturnValue([
    { languageTag: 'zh-Hans-US', languageCode: 'zh' },
    { languageTag: 'und', languageCode: null },
    { languageTag: 'es-MX', languageCode: 'es' },
  ]);

  expect(createPortableServices().getDeviceLanguageCodes()).toEqual(['zh', 'es']);
});
