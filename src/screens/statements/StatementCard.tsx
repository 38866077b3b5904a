import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote, ListRow, RowCard } from '../../components';
import type { StatementReading, StatementSection } from '../../domain/statements/import/readStatement';
import { useLookups } from '../../hooks/useLookups';
import { HUES } from '../../theme';
import { AccountField } from './AccountField';

interface StatementCardProps {
  reading: StatementReading;
  onChooseAccount(section: Pick<StatementSection, 'accountId' | 'label'>): unknown;
}

function CurrencyNote({ section }: { section: StatementSection }): ReactElement | null {
  const { t } = useTranslation();
  const account = useLookups().findAccount(section.accountId);
  const fileCurrency = section.rows.find(({ currency }) => currency)?.currency;
  if (!account || !fileCurrency || fileCurrency === account.currency) return null;
  const values = { account: account.name, accountCurrency: account.currency, fileCurrency };
  return <Footnote tone="warning" icon="swap-horizontal" text={t('statements.account.otherCurrency', values)} />;
}

/** The file, and the account that each of its sections goes to. */
export function StatementCard({ reading, onChooseAccount }: StatementCardProps): ReactElement {
  const { t } = useTranslation();
  const { fileName, sections, statement } = reading;
  const hasSeveralSections = sections.length > 1;
  return (
    <>
      <RowCard>
        <ListRow
          tile={{ icon: 'document-text', color: HUES.blue }}
          title={fileName}
          subtitle={t('statements.file.rows', { count: statement.rows.length })}
        />
        {sections.map(({ label, accountId }) => (
          <AccountField
            key={label}
            label={label || t(hasSeveralSections ? 'statements.account.unnamed' : 'statements.account.label')}
            isOnlySection={!hasSeveralSections}
            accountId={accountId}
            onChange={(id) => onChooseAccount({ label, accountId: id })}
          />
        ))}
      </RowCard>
      {sections.some(({ accountId }) => accountId === undefined) && (
        <Footnote
          icon="wallet-outline"
          text={t(hasSeveralSections ? 'statements.account.severalHint' : 'statements.account.hint')}
        />
      )}
      {sections.map((section) => (
        <CurrencyNote key={section.label} section={section} />
      ))}
    </>
  );
}
