import { type ReactElement, useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, IconButton } from '../../../components';

/** For text that must arrive exactly as it was typed. */
export const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false } as const;

interface CredentialFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  onSubmitEditing(): unknown;
}

export function TokenField<Values extends FieldValues>(props: CredentialFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      {...VERBATIM_INPUT_PROPS}
      label={t('sync.fields.token')}
      hint={t('sync.fields.tokenHint')}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'sync.fields.hideToken' : 'sync.fields.showToken')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

export function UsernameField<Values extends FieldValues>(props: CredentialFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      {...VERBATIM_INPUT_PROPS}
      label={t('sync.fields.username')}
      placeholder={t('common.fields.optional')}
      hint={t('sync.fields.usernameHint')}
    />
  );
}
