import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  Footnote,
  Header,
  Illustration,
  ProgressView,
  Screen,
  ScreenIntroduction,
  Stack,
  Text,
} from '../../components';
import type { SyncAnswer, SyncQuestion } from '../../domain/sync/status';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToast } from '../../hooks/useToast';

interface QuestionProps {
  question: SyncQuestion;
  onAnswer(answer: SyncAnswer): unknown;
}

function Question({ question, onAnswer }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useDisclosure();
  const { kind, changedCount, deletedCount, recordCount } = question;
  const losses = [
    ...(deletedCount > 0 ? [t('sync.question.deleted', { count: deletedCount, recordCount })] : []),
    ...(changedCount > 0 ? [t('sync.question.changed', { count: changedCount })] : []),
  ];
  const acceptMessage = losses.join(' ') || t('sync.question.noLoss');

  return (
    <>
      <ScreenIntroduction
        graphic={<Illustration icon="pause" tone="warning" />}
        title={t(`sync.question.${kind}.title`)}
        message={t(`sync.question.${kind}.message`)}
      />
      <Card>
        <Stack gap="xs">
          <Text variant="section">{t('sync.question.restore.title')}</Text>
          <Text color="secondaryText">{t('sync.question.restore.message')}</Text>
        </Stack>
        <Button label={t('sync.question.restore.action')} onPress={() => onAnswer('restore')} />
      </Card>
      <Card>
        <Stack gap="xs">
          <Text variant="section">{t('sync.question.accept.title')}</Text>
          <Text color="secondaryText">{acceptMessage}</Text>
        </Stack>
        <Button variant="tinted" label={t('sync.question.accept.action')} onPress={openSheet} />
      </Card>
      <Footnote icon="shield-checkmark-outline" text={t('sync.question.pendingKept')} />
      <ConfirmSheet
        {...sheetProps}
        title={t('sync.question.accept.confirmTitle')}
        message={acceptMessage}
        confirmLabel={t('sync.question.accept.confirm')}
        isDestructive={losses.length > 0}
        onConfirm={() => onAnswer('accept')}
      />
    </>
  );
}

export function SyncQuestionScreen(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { sync } = useServices();
  const { question } = useSyncStatus();
  const showToast = useToast();
  const answer = useAction(async (choice: SyncAnswer) => {
    await sync.answerQuestion(choice);
    const status = sync.getState();
    if (status.question) return showToast({ message: t('sync.question.askedAgain') });
    closeScreen();
    if (status.error) throw status.error;
    showToast({ message: t(`sync.question.${choice}.done`) });
  });

  function renderContent(): ReactElement {
    if (answer.isRunning) return <ProgressView title={t('sync.syncing')} />;
    if (question) return <Question question={question} onAnswer={answer.run} />;
    return (
      <EmptyState
        icon="checkmark"
        title={t('sync.question.none.title')}
        message={t('sync.question.none.message')}
        action={{ label: t('common.actions.done'), onPress: closeScreen }}
      />
    );
  }

  return <Screen header={<Header title={t('sync.title')} />}>{renderContent()}</Screen>;
}
