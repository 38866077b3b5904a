import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';

import { AppMark, Button, Screen, Stack, Text } from '../../components';
import { runInBackground } from '../../domain/scheduling';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import type { AppLock } from '../../hooks/useAppLock';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';

export function LockScreen({ lock: { isLocked, unlockApp } }: { lock: AppLock }): ReactElement {
  const { t } = useTranslation();
  const { status } = useObservable(useServices().lifecycle);
  const hasPromptedRef = useRef(false);
  const promptMessage = t('lock.prompt');

  // Otherwise the press would close a hidden screen or sheet.
  useAndroidBackButton(() => BackHandler.exitApp());

  // Prompts once by itself. After a cancellation the user taps Unlock.
  useEffect(() => {
    if (!isLocked || status !== 'active' || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    Keyboard.dismiss();
    runInBackground(unlockApp(promptMessage));
  }, [isLocked, promptMessage, status, unlockApp]);

  return (
    <Screen
      footer={
        isLocked && (
          <Button
            icon="finger-print"
            label={t('lock.unlock')}
            onPress={() => runInBackground(unlockApp(promptMessage))}
          />
        )
      }
    >
      <Stack flex={1} align="center" justify="center" gap="lg">
        <AppMark />
        {isLocked && (
          <Stack gap="xs">
            <Text variant="heading" align="center">
              {t('lock.locked')}
            </Text>
            <Text color="secondaryText" align="center">
              {t('lock.lockedHint')}
            </Text>
          </Stack>
        )}
      </Stack>
    </Screen>
  );
}
