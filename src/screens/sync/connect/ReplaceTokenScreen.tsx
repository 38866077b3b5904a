import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Header, LeaveConfirmationSheet, Screen, Stack, Text } from '../../../components';
import { parseFields } from '../../../domain/forms';
import { parseToken, parseUsername } from '../../../domain/sync/connection';
import { useAction } from '../../../hooks/useAction';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import { useParsedForm } from '../../../hooks/useParsedForm';
import { useServices } from '../../../hooks/useServices';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useToast } from '../../../hooks/useToast';
import { GitErrorCard } from '../GitErrorCard';
import { TokenField, UsernameField } from './CredentialFields';
import { HostGuideCard } from './HostGuideCard';

interface Credentials {
  token: string;
  /** Blank means the host's default. */
  username: string;
}

function parseCredentials({ token, username }: Credentials): Credentials {
  return parseFields({ token: () => parseToken(token), username: () => parseUsername(username) ?? '' });
}

export function ReplaceTokenScreen(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { remote } = useSyncStatus();
  const showToast = useToast();
  const { control, formState, submitFields } = useParsedForm(
    { token: '', username: remote?.username ?? '' },
    parseCredentials,
  );
  const leave = useLeaveConfirmation(formState.isDirty);

  async function replaceToken({ token, username }: Credentials): Promise<void> {
    await sync.replaceToken(token, username);
    leave.leaveScreen();
    showToast({ message: t('sync.token.replaced') });
  }

  const save = useAction(() => submitFields(replaceToken), { errorDisplay: 'inline' });
  return (
    <Screen
      header={<Header title={t('sync.token.replace')} leading="close" />}
      footer={<Button label={t('sync.token.save')} isLoading={save.isRunning} onPress={save.run} />}
    >
      {save.error ? (
        <GitErrorCard error={save.error} />
      ) : (
        <Stack paddingHorizontal="md" paddingVertical="xs">
          <Text color="secondaryText" align="center">
            {t('sync.token.message')}
          </Text>
        </Stack>
      )}
      <TokenField control={control} name="token" onSubmitEditing={save.run} />
      <UsernameField control={control} name="username" onSubmitEditing={save.run} />
      <HostGuideCard goal="token" urlText={remote?.url ?? ''} />
      <LeaveConfirmationSheet confirmation={leave} />
    </Screen>
  );
}
