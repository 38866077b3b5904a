import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, FieldRow, RowCard, Sheet, SkeletonRows, Text } from '../../components';
import type { AgentConnection } from '../../domain/capture/readerSettings';
import { TEST_PHRASE, testAgent } from '../../domain/capture/requestFields';
import type { ParsedFields } from '../../domain/drafts/draft';
import { toMinorUnits } from '../../domain/money/amounts';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';

function TestAnswer({ fields: { amount, currency, payee, date } }: { fields: ParsedFields }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const money = amount && currency && formatMoney(toMinorUnits(amount, currency), currency, { isAlwaysVisible: true });
  const rows = [
    { label: t('money.amount'), value: money ?? amount },
    { label: t('transactions.fields.payee'), value: payee },
    { label: t('transactions.fields.date'), value: date && formatDate(date) },
  ];
  return (
    <>
      {amount?.startsWith('-') && payee ? (
        <Banner tone="positive" icon="checkmark-circle" message={t('capture.agent.test.passed')} />
      ) : (
        <Banner message={t('capture.agent.test.incomplete')} />
      )}
      <RowCard>
        {rows.map((row) => (
          <FieldRow key={row.label} {...row} placeholder={t('capture.agent.test.notFound')} />
        ))}
      </RowCard>
    </>
  );
}

/** Runs the test once, when it mounts. */
export function AgentTestSheet({
  connection,
  onClose,
}: {
  connection: AgentConnection;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const getErrorMessage = useErrorMessage();
  const { value: fields, error } = useAsyncValue(() => testAgent(services, connection), '');
  return (
    <Sheet
      isOpen
      title={t('capture.agent.test.title')}
      footer={<Button label={t('common.actions.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('capture.agent.test.phrase', { phrase: TEST_PHRASE })}</Text>
      {fields && <TestAnswer fields={fields} />}
      {!fields && (error ? <Banner tone="negative" message={getErrorMessage(error)} /> : <SkeletonRows rowCount={3} />)}
    </Sheet>
  );
}
