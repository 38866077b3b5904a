import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Footnote, Header, LeaveConfirmationSheet, Screen, TextField } from '../../components';
import { buildDraft } from '../../domain/drafts/manageDrafts';
import { useAction } from '../../hooks/useAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useParsedPhrase } from '../../hooks/useParsedPhrase';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { PhraseChips } from './PhraseChips';

export function CaptureScreen({ navigation }: ScreenProps<'Capture'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useState('');
  const { parsed, error } = useParsedPhrase(text);
  const hasText = text.trim() !== '';
  const leave = useLeaveConfirmation(hasText);

  const review = useAction(
    async () => {
      if (error) throw error;
      const draft = buildDraft(services, { input: 'text', rawText: text.trim(), parsed });
      services.drafts.putDraft(draft);
      leave.leaveScreen(() => navigation.replace('DraftReview', { draft }));
    },
    { errorDisplay: 'inline' },
  );

  function changeText(newText: string): void {
    setText(newText);
    review.clearError();
  }

  const footer = (
    <>
      <Button label={t('transactions.reviewDraft')} onPress={review.run} />
      <Button variant="plain" label={t('transactions.addManually')} onPress={() => navigation.replace('DraftReview')} />
    </>
  );
  return (
    <Screen header={<Header title={t('capture.title')} leading="close" />} footer={footer}>
      <TextField
        size="large"
        label={t('capture.type.prompt')}
        placeholder={t('capture.type.example')}
        value={text}
        error={error && hasText ? getErrorMessage(error) : review.errorMessage}
        autoFocus
        returnKeyType="go"
        onChangeText={changeText}
        onSubmitEditing={() => review.run()}
      />
      {parsed && <PhraseChips parsed={parsed} />}
      <Footnote icon="lock-closed-outline" text={t('capture.type.privacy')} />
      <LeaveConfirmationSheet confirmation={leave} />
    </Screen>
  );
}
