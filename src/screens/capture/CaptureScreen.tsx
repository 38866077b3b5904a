import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Header, LeaveConfirmationSheet, Screen, SegmentedControl, TextField } from '../../components';
import { capturePhoto, captureText, captureVoice } from '../../domain/capture/captureDrafts';
import type { Draft } from '../../domain/drafts/draft';
import { useAction } from '../../hooks/useAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useParsedPhrase } from '../../hooks/useParsedPhrase';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { RenewalBanner } from '../plan/RenewalBanner';
import { ReceiptCamera } from './camera/ReceiptCamera';
import { PermissionGate } from './PermissionGate';
import { PhraseChips } from './PhraseChips';
import { MediaReaderNote, PhraseReaderNote } from './ReaderNotes';
import { VoiceRecorder } from './voice/VoiceRecorder';

const CAPTURE_MODES = ['photo', 'text', 'voice'] as const;

type CaptureMode = (typeof CAPTURE_MODES)[number];

export function CaptureScreen({ navigation }: ScreenProps<'Capture'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const getErrorMessage = useErrorMessage();
  const [mode, setMode] = useState<CaptureMode>('text');
  const [text, setText] = useState('');
  const { parsed, error } = useParsedPhrase(text);
  const hasText = text.trim() !== '';
  const leave = useLeaveConfirmation(hasText);

  function reviewDraft(draft: Draft): void {
    if (navigation.isFocused()) leave.leaveScreen(() => navigation.replace('DraftReview', { draft }));
  }

  const reviewPhrase = useAction(
    () => {
      if (error) throw error;
      reviewDraft(captureText(services, { text, parsed }));
    },
    { errorDisplay: 'inline' },
  );

  function changeText(newText: string): void {
    setText(newText);
    reviewPhrase.clearError();
  }

  const footer = mode === 'text' && (
    <>
      <Button label={t('transactions.reviewDraft')} onPress={reviewPhrase.run} />
      <Button variant="plain" label={t('transactions.addManually')} onPress={() => navigation.replace('DraftReview')} />
    </>
  );
  return (
    <Screen header={<Header title={t('capture.title')} leading="close" />} footer={footer}>
      <SegmentedControl<CaptureMode>
        label={t('capture.modeLabel')}
        options={CAPTURE_MODES.map((value) => ({ value, label: t(`capture.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'text' ? (
        <>
          <TextField
            size="large"
            label={t('capture.type.prompt')}
            placeholder={t('capture.type.example')}
            value={text}
            error={error && hasText ? getErrorMessage(error) : reviewPhrase.errorMessage}
            autoFocus
            returnKeyType="go"
            onChangeText={changeText}
            onSubmitEditing={() => reviewPhrase.run()}
          />
          {parsed && <PhraseChips parsed={parsed} />}
          <PhraseReaderNote parsed={parsed} />
        </>
      ) : (
        <MediaReaderNote input={mode} />
      )}
      <RenewalBanner />
      {mode === 'photo' && (
        <ReceiptCamera onConfirm={async (receipt) => reviewDraft(await capturePhoto(services, receipt))} />
      )}
      {mode === 'voice' && (
        <PermissionGate
          kind="microphone"
          alternative={{ label: t('capture.voice.typeInstead'), onPress: () => setMode('text') }}
        >
          <VoiceRecorder onRecorded={async (audio) => reviewDraft(await captureVoice(services, audio))} />
        </PermissionGate>
      )}
      <LeaveConfirmationSheet confirmation={leave} />
    </Screen>
  );
}
