import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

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

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('maps the appearance %s to the native colour scheme %s', (appearance, expectedColorScheme) => {
  jest.spyOn(Appearance, 'setColorScheme');

  system.setAppearance(appearance);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
