import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceField, FieldRow, Footnote, RowCard, Sheet } from '../../components';
import { assignColumn } from '../../domain/statements/csv/assignColumn';
import type { ReadingChoices } from '../../domain/statements/services';
import { COLUMN_ROLES, type CsvLayout } from '../../domain/statements/types';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useColumnOptions } from './useColumnOptions';

interface ColumnsFieldProps {
  layout: CsvLayout;
  isEdited: boolean;
  onChange(changes: ReadingChoices): unknown;
}

export function ColumnsField({ layout, isEdited, onChange }: ColumnsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useDisclosure();
  const options = [{ value: null, label: t('statements.columns.unused') }, ...useColumnOptions(layout)];
  const { mapping, signature } = layout;
  return (
    <>
      <FieldRow
        icon="grid-outline"
        label={t('statements.columns.title')}
        value={t(isEdited ? 'statements.columns.edited' : 'statements.columns.detected')}
        onPress={openSheet}
      />
      <Sheet
        {...sheetProps}
        title={t('statements.columns.title')}
        footer={<Button label={t('common.actions.done')} onPress={sheetProps.onClose} />}
      >
        <Footnote icon="bookmark-outline" text={t('statements.columns.hint')} />
        <RowCard>
          {COLUMN_ROLES.map((role) => (
            <ChoiceField<number | null>
              key={role}
              label={t(`statements.columns.roles.${role}`)}
              placeholder={t('statements.columns.unused')}
              options={options}
              value={mapping[role]}
              onChange={(index) =>
                onChange({ layout: { signature, mapping: assignColumn(mapping, role, index ?? undefined) } })
              }
            />
          ))}
        </RowCard>
      </Sheet>
    </>
  );
}
