import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, ListRow, Sheet } from '../../components';
import { parseFields } from '../../domain/forms';
import { parseAuthorName } from '../../domain/sync/connection';
import { useAction } from '../../hooks/useAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useParsedForm } from '../../hooks/useParsedForm';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { HUES } from '../../theme';

export function AuthorNameRow(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { authorName } = usePreferences();
  const { openSheet, sheetProps } = useDisclosure();
  const { control, submitFields } = useParsedForm({ authorName }, (values) =>
    parseFields({ authorName: () => parseAuthorName(values.authorName) }),
  );
  const save = useAction(() =>
    submitFields(async (fields) => {
      await preferences.updateState(fields);
      sheetProps.onClose();
    }),
  );

  return (
    <>
      <ListRow
        tile={{ icon: 'person', color: HUES.purple }}
        title={t('sync.fields.authorName')}
        subtitle={authorName}
        hasChevron
        onPress={openSheet}
      />
      <Sheet
        {...sheetProps}
        title={t('sync.authorName.title')}
        footer={<Button label={t('common.actions.save')} isLoading={save.isRunning} onPress={save.run} />}
      >
        <FormTextField
          control={control}
          name="authorName"
          label={t('sync.fields.authorName')}
          hint={t('sync.authorName.hint')}
          autoFocus
          autoCapitalize="words"
          onSubmitEditing={() => save.run()}
        />
      </Sheet>
    </>
  );
}
