import { getLocales } from 'expo-localization';

import { system } from '../system';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it("takes the separators from the device's region, not its language", () => {
  const codes = { languageCode: 'en', regionCode: 'DE', currencyCode: 'EUR' };
  jest.mocked(getLocales).mockReturnValue([{ ...codes, decimalSeparator: ',', digitGroupingSeparator: '.' }]);

  expect(system.getLocale()).toEqual({ ...codes, decimalMark: ',', groupSeparator: '.' });
});

it('falls back to English when the locale has only null fields', () => {
  jest.mocked(getLocales).mockReturnValue([
    {
      languageCode: null,
      regionCode: null,
      currencyCode: null,
      decimalSeparator: null,
      digitGroupingSeparator: null,
    },
  ]);

  expect(system.getLocale()).toEqual({ languageCode: 'en', decimalMark: '.', groupSeparator: ',' });
});
