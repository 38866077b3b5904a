import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSheet, RowCard } from '../../components';
import { groupItems } from '../../domain/collections';
import type { OmittedRow } from '../../domain/statements/import/buildImportRows';
import type { ImportPreview } from '../../domain/statements/import/previewImport';
import type { ParsedStatement } from '../../domain/statements/types';
import { useDisclosure } from '../../hooks/useDisclosure';
import { HUES } from '../../theme';
import { type SuggestionSelection, SuggestionsRow } from './SuggestionsRow';

interface FindingsCardProps extends SuggestionSelection {
  preview: ImportPreview;
  statement: ParsedStatement;
}

function SkippedRowsRow({ rows }: { rows: OmittedRow[] }): ReactElement {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useDisclosure();
  const title = t('statements.skipped.title', { count: rows.length });
  return (
    <>
      <ListRow
        hasChevron
        tile={{ icon: 'remove-circle', color: HUES.grey }}
        title={title}
        subtitle={t('statements.skipped.subtitle')}
        onPress={openSheet}
      />
      <ListSheet
        {...sheetProps}
        title={title}
        items={rows}
        getRowProps={({ lineNumber, reason, text }) => ({
          title: t(`statements.skipped.reasons.${reason}`),
          subtitle: text,
          subvalue: t('statements.skipped.line', { lineNumber }),
        })}
      />
    </>
  );
}

/** Opens the suggested matches and transfers, and the skipped rows. */
export function FindingsCard({ preview, statement, ...selection }: FindingsCardProps): ReactElement | null {
  const skippedRows = useMemo(() => [...statement.skippedRows, ...preview.omittedRows], [preview, statement]);
  const suggestionsByKind = useMemo(() => groupItems(preview.suggestions, ({ kind }) => kind), [preview]);
  if (skippedRows.length === 0 && suggestionsByKind.size === 0) return null;
  return (
    <RowCard>
      {[...suggestionsByKind].map(([kind, suggestions]) => (
        <SuggestionsRow key={kind} kind={kind} suggestions={suggestions} {...selection} />
      ))}
      {skippedRows.length > 0 && <SkippedRowsRow rows={skippedRows} />}
    </RowCard>
  );
}
