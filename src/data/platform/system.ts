import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Appearance, Platform } from 'react-native';

import type { System } from '../../domain/platform/device';

export const system: System = {
  os: Platform.OS === 'android' ? 'android' : 'ios',

  getLocale() {
    const [locale] = getLocales();
    const decimalMark = locale.decimalSeparator === ',' ? ',' : '.';
    return {
      languageCode: locale.languageCode ?? 'en',
      regionCode: locale.regionCode ?? undefined,
      currencyCode: locale.currencyCode ?? undefined,
      decimalMark,
      groupSeparator: locale.digitGroupingSeparator ?? (decimalMark === ',' ? '.' : ','),
    };
  },

  openSettings,

  async openUrl(url) {
    await openURL(url);
  },

  playHaptic(kind) {
    const feedback = kind === 'success' ? notificationAsync(NotificationFeedbackType.Success) : selectionAsync();
    // Missing feedback must not fail the action that it accompanies.
    feedback.catch(() => undefined);
  },

  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
