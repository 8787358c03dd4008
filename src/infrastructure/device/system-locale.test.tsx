import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';

import { readSystemLocale } from './system-locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

describe('readSystemLocale', () => {
  it.each([true, false, null])(
    'returns the preferred locale and a 24-hour setting of %s',
    (uses24hourClock) => {
      jest
        .mocked(getLocales)
        .mockReturnValue([
          { languageTag: 'en-GB', regionCode: 'US' } as Locale,
          { languageTag: 'de-DE', regionCode: 'DE' } as Locale,
        ]);
      jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock } as Calendar]);

      expect(readSystemLocale()).toEqual({
        languageTag: 'en-GB',
        regionCode: 'US',
        uses24HourClock: uses24hourClock,
      });
    },
  );
});
