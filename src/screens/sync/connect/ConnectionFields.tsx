import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components';
import { type ConnectionFormValues, DEFAULT_BRANCH } from '../../../domain/sync/connection';
import { findRemoteUrl } from '../../../domain/sync/hostPages';
import { useServices } from '../../../hooks/useServices';
import { TokenField, UsernameField, VERBATIM_INPUT_PROPS } from './CredentialFields';
import { HostGuideCard } from './HostGuideCard';

interface ConnectionFieldsProps {
  form: UseFormReturn<ConnectionFormValues>;
  onSubmit(): unknown;
}

export function ConnectionFields({ form: { control, setFocus }, onSubmit }: ConnectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { configuration } = useServices();
  const urlText = useWatch({ control, name: 'url' });
  const url = findRemoteUrl(urlText, configuration.insecureGitOrigins);
  const isConverted = url !== undefined && url !== urlText.trim();

  return (
    <>
      <HostGuideCard goal="connection" urlText={url ?? urlText} />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="url"
        label={t('sync.fields.url')}
        placeholder={t('sync.fields.urlExample')}
        hint={isConverted ? t('sync.fields.convertedUrl', { url }) : t('sync.fields.urlHint')}
        inputMode="url"
        onSubmitEditing={() => setFocus('token')}
      />
      <TokenField control={control} name="token" onSubmitEditing={() => setFocus('authorName')} />
      <FormTextField
        control={control}
        name="authorName"
        label={t('sync.fields.authorName')}
        hint={t('sync.fields.authorNameHint')}
        autoCapitalize="words"
        autoComplete="given-name"
        onSubmitEditing={onSubmit}
      />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="branch"
        label={t('sync.fields.branch')}
        placeholder={DEFAULT_BRANCH}
        onSubmitEditing={onSubmit}
      />
      <UsernameField control={control} name="username" onSubmitEditing={onSubmit} />
    </>
  );
}
