import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmSheet,
  Footnote,
  FormTextField,
  Header,
  IconButton,
  LeaveConfirmationSheet,
  Row,
  Screen,
  SegmentedControl,
} from '../../components';
import { parseAgentForm } from '../../domain/capture/agentForm';
import { AGENT_PROTOCOLS, type AgentConnection } from '../../domain/capture/readerSettings';
import { useAction } from '../../hooks/useAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useParsedForm } from '../../hooks/useParsedForm';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { AgentTestSheet } from './AgentTestSheet';

const ENDPOINT_EXAMPLES = { openai: 'https://api.openai.com/v1', counterfoil: 'https://example.com/read' };

export function AgentForm({ savedValues }: { savedValues: AgentConnection }): ReactElement {
  const { t } = useTranslation();
  const { agentReader } = useServices();
  const showToast = useToast();
  const { control, formState, submitFields } = useParsedForm(savedValues, parseAgentForm);
  const { value: protocol, onChange: changeProtocol } = useController({ control, name: 'protocol' }).field;
  const [testedConnection, setTestedConnection] = useState<AgentConnection>();
  const leave = useLeaveConfirmation(formState.isDirty);
  const removeSheet = useDisclosure();
  const fieldProps = { control, autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false } as const;

  const save = useAction(() =>
    submitFields(async (connection) => {
      await agentReader.saveConnection(connection);
      leave.leaveScreen();
      showToast({ message: t('capture.agent.saved') });
    }),
  );

  async function removeAgent(): Promise<void> {
    await agentReader.removeConnection();
    leave.leaveScreen();
    showToast({ message: t('capture.agent.remove.done') });
  }

  const header = (
    <Header title={t('capture.agent.title')}>
      {!!savedValues.endpoint && (
        <IconButton
          icon="trash-outline"
          color="negative"
          label={t('capture.agent.remove.action')}
          onPress={removeSheet.openSheet}
        />
      )}
    </Header>
  );
  const footer = (
    <Row align="stretch">
      <Button
        flex={1}
        variant="tinted"
        label={t('capture.agent.test.action')}
        onPress={() => submitFields(setTestedConnection)}
      />
      <Button flex={1} label={t('common.actions.save')} isLoading={save.isRunning} onPress={save.run} />
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      <SegmentedControl
        label={t('capture.agent.protocol')}
        options={AGENT_PROTOCOLS.map((value) => ({ value, label: t(`capture.agent.protocols.${value}.name`) }))}
        value={protocol}
        onChange={changeProtocol}
      />
      <Footnote text={t(`capture.agent.protocols.${protocol}.description`)} />
      <FormTextField
        {...fieldProps}
        name="endpoint"
        label={t('capture.agent.endpoint')}
        placeholder={ENDPOINT_EXAMPLES[protocol]}
        hint={t('capture.agent.endpointHint')}
        keyboardType="url"
      />
      <FormTextField
        {...fieldProps}
        name="key"
        label={t('capture.agent.key')}
        placeholder={t('capture.agent.keyPlaceholder')}
        hint={t('capture.agent.keyHint')}
        secureTextEntry
      />
      {protocol === 'openai' && (
        <>
          <FormTextField
            {...fieldProps}
            name="model"
            label={t('capture.agent.model')}
            placeholder="gpt-4o-mini"
            hint={t('capture.agent.modelHint')}
          />
          <FormTextField
            {...fieldProps}
            name="transcriptionModel"
            label={t('capture.agent.transcriptionModel')}
            placeholder={t('common.fields.optional')}
            hint={t('capture.agent.transcriptionModelHint')}
          />
        </>
      )}
      {testedConnection && (
        <AgentTestSheet connection={testedConnection} onClose={() => setTestedConnection(undefined)} />
      )}
      <ConfirmSheet
        {...removeSheet.sheetProps}
        title={t('capture.agent.remove.title')}
        message={t('capture.agent.remove.message')}
        confirmLabel={t('capture.agent.remove.action')}
        isDestructive
        onConfirm={removeAgent}
      />
      <LeaveConfirmationSheet confirmation={leave} />
    </Screen>
  );
}
