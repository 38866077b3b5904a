import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Header, Screen, SkeletonRows } from '../../components';
import { EMPTY_AGENT_FORM } from '../../domain/capture/agentForm';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useServices } from '../../hooks/useServices';
import { AgentForm } from './AgentForm';

export function OwnAgentScreen(): ReactElement {
  const { t } = useTranslation();
  const { agentReader, readerSettings } = useServices();
  const { value, error, reloadValue } = useAsyncValue(async () => {
    const { agent } = readerSettings.getState();
    return agent ? agentReader.loadConnection(agent) : EMPTY_AGENT_FORM;
  }, '');
  if (value) return <AgentForm savedValues={value} />;
  return (
    <Screen header={<Header title={t('capture.agent.title')} />}>
      {error ? <ErrorState error={error} onRetry={reloadValue} /> : <SkeletonRows rowCount={4} />}
    </Screen>
  );
}
