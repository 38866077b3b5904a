import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard, SwitchRow } from '../../components';
import { useAction } from '../../hooks/useAction';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { HUES } from '../../theme';
import { PreferenceRow } from './PreferenceRow';

const TIMEOUT_MINUTE_COUNTS = [0, 1, 5, 15];

export function PrivacySettingsCard(): ReactElement {
  const { t } = useTranslation();
  const { deviceLock, preferences } = useServices();
  const { areAmountsHidden, isLockEnabled } = usePreferences();
  const showToast = useToast();
  const hideAmounts = useAction((isHidden: boolean) => preferences.updateState({ areAmountsHidden: isHidden }));

  const switchLock = useAction(async (isEnabled: boolean) => {
    const isAvailable = await deviceLock.isAvailable();
    if (isEnabled && !isAvailable) return showToast({ message: t('lock.needsPasscode'), isError: true });
    if (!isAvailable || (await deviceLock.authenticateUser(t('lock.confirmPrompt'))))
      await preferences.updateState({ isLockEnabled: isEnabled });
  });

  return (
    <RowCard>
      <SwitchRow
        tile={{ icon: 'lock-closed', color: HUES.green }}
        label={t('lock.title')}
        description={t('lock.description')}
        value={isLockEnabled}
        onChange={switchLock.run}
      />
      {isLockEnabled && (
        <PreferenceRow
          name="lockTimeoutSeconds"
          title={t('lock.timeout')}
          tile={{ icon: 'timer', color: HUES.green }}
          options={TIMEOUT_MINUTE_COUNTS.map((count) => ({
            value: count * 60,
            label: count === 0 ? t('lock.immediately') : t('lock.afterMinutes', { count }),
          }))}
        />
      )}
      <SwitchRow
        tile={{ icon: 'eye-off', color: HUES.grey }}
        label={t('accounts.hideAmounts')}
        value={areAmountsHidden}
        onChange={hideAmounts.run}
      />
    </RowCard>
  );
}
