import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard, SectionHeader, SwitchRow } from '../../components';
import type { ImportPreview } from '../../domain/statements/import/previewImport';
import type { StatementReading } from '../../domain/statements/import/readStatement';
import type { ReadingChoices } from '../../domain/statements/services';
import { ColumnsField } from './ColumnsField';

const MAX_LISTED_NAME_COUNT = 6;

interface ReadingOptionsCardProps {
  reading: StatementReading;
  preview: ImportPreview;
  onChange(changes: ReadingChoices): unknown;
  onCreateCategories(isCreating: boolean): unknown;
}

export function ReadingOptionsCard({
  reading,
  preview,
  onChange,
  onCreateCategories,
}: ReadingOptionsCardProps): ReactElement {
  const { t } = useTranslation();
  const { choices, statement } = reading;
  const names = preview.unknownCategories.map(({ name }) => name);
  const listedNames = names.length > MAX_LISTED_NAME_COUNT ? [...names.slice(0, MAX_LISTED_NAME_COUNT), '…'] : names;
  return (
    <>
      <SectionHeader title={t('statements.options.title')} />
      <RowCard>
        {statement.layout && <ColumnsField layout={statement.layout} isEdited={!!choices.layout} onChange={onChange} />}
        <SwitchRow
          icon="swap-vertical"
          label={t('statements.options.reverseSign')}
          value={!!choices.isSignReversed}
          onChange={(isSignReversed) => onChange({ isSignReversed })}
        />
        {names.length > 0 && (
          <SwitchRow
            icon="pricetag-outline"
            label={t('statements.options.createCategories', { count: names.length })}
            description={listedNames.join(', ')}
            value={preview.request.createsCategories}
            onChange={onCreateCategories}
          />
        )}
      </RowCard>
    </>
  );
}
