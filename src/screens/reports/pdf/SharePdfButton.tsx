import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import type { Period } from '../../../domain/reports/periods';
import { getReportDocument, shareReportPdf } from '../../../domain/reports/reportDocument';
import { useAction } from '../../../hooks/useAction';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLookups } from '../../../hooks/useLookups';
import { useServices } from '../../../hooks/useServices';
import { useReportLabels } from '../useReportLabels';
import { renderDocument } from './renderDocument';
import type { RenderContext } from './tables';

export function SharePdfButton({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const formatter = useFormatter();
  const lookups = useLookups();
  const labels = useReportLabels();
  const context: RenderContext = {
    t,
    formatter,
    labels,
    lookups,
    formatAmount: (minorUnits, currency = lookups.homeCurrency) =>
      formatter.formatMoney(minorUnits, currency, { isAlwaysVisible: true }),
  };
  const share = useAction(() =>
    shareReportPdf(services, { period, html: renderDocument(context, getReportDocument(services, period)) }),
  );
  return (
    <IconButton
      icon="share-outline"
      label={t('reports.pdf.share', { period: labels.getPeriodName(period) })}
      isDisabled={share.isRunning}
      onPress={share.run}
    />
  );
}
