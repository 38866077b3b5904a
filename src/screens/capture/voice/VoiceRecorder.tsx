import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button, Stack, Text } from '../../../components';
import { MAX_RECORDING_MS } from '../../../domain/capture/recordVoice';
import { AMOUNT_FONT_SIZES, SIZES, TYPOGRAPHY } from '../../../theme';
import { RecordDial } from './RecordDial';
import { useVoiceRecording } from './useVoiceRecording';

/** Releasing this far to the left of the first touch cancels the recording. */
const CANCEL_TRANSLATION_X = -80;
const ICONS = { idle: 'mic', hold: 'mic', tap: 'stop', cancelling: 'trash' } as const;

function ElapsedTime({ elapsedMs }: { elapsedMs: number }): ReactElement {
  const { t } = useTranslation();
  const secondCount = Math.floor(elapsedMs / 1000);
  return (
    <>
      <Text variant="title" style={styles.time}>
        {`0:${String(secondCount).padStart(2, '0')}`}
      </Text>
      <Text variant="secondary">{t('capture.voice.timeLeft', { count: MAX_RECORDING_MS / 1000 - secondCount })}</Text>
    </>
  );
}

export function VoiceRecorder({ onRecorded }: { onRecorded(audio: Uint8Array): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const { trigger, elapsedMs, level, errorMessage, startRecording, endRecording } = useVoiceRecording(onRecorded);
  const [isCancelling, setIsCancelling] = useState(false);
  const state = trigger && isCancelling ? 'cancelling' : (trigger ?? 'idle');

  // `onFinalize` also runs when the system interrupts the touch, so an incoming call keeps what was said.
  const holdGesture = Gesture.Pan()
    .withTestId('record')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => void startRecording('hold'))
    .onUpdate(({ translationX }) => setIsCancelling(translationX <= CANCEL_TRANSLATION_X))
    .onFinalize(({ translationX }) => {
      setIsCancelling(false);
      endRecording(translationX <= CANCEL_TRANSLATION_X ? 'cancel' : 'keep');
    });

  const toggleRecording = (): unknown => (trigger ? endRecording('keep') : startRecording('tap'));

  return (
    <>
      <Stack gap="xs" align="center" justify="center" padding="lg" style={styles.prompt}>
        {trigger ? (
          <ElapsedTime elapsedMs={elapsedMs} />
        ) : (
          <>
            <Text variant="secondary">{t('capture.voice.prompt')}</Text>
            <Text variant="heading" align="center">
              {t('capture.voice.example')}
            </Text>
          </>
        )}
      </Stack>
      <GestureDetector gesture={holdGesture}>
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={t(trigger ? 'capture.voice.stop' : 'capture.voice.record')}
          accessibilityActions={[{ name: 'activate' }]}
          style={styles.dial}
          onAccessibilityAction={toggleRecording}
          onAccessibilityTap={toggleRecording}
        >
          <RecordDial
            elapsedMs={elapsedMs}
            level={level}
            icon={ICONS[state]}
            tone={state === 'cancelling' ? 'negative' : 'accent'}
          />
        </View>
      </GestureDetector>
      <Stack gap="xs" paddingHorizontal="lg" style={styles.status}>
        <Text variant="section" align="center" color={state === 'cancelling' ? 'negative' : 'text'}>
          {t(`capture.voice.states.${state}.title`)}
        </Text>
        {errorMessage ? (
          <Text role="alert" variant="secondary" align="center" color="negative">
            {errorMessage}
          </Text>
        ) : (
          <Text variant="secondary" align="center">
            {t(`capture.voice.states.${state}.hint`)}
          </Text>
        )}
      </Stack>
      <View style={styles.action}>
        {!trigger && <Button variant="plain" label={t('capture.voice.recordByTap')} onPress={toggleRecording} />}
        {trigger === 'tap' && (
          <Button variant="plain" label={t('common.actions.cancel')} onPress={() => endRecording('cancel')} />
        )}
      </View>
    </>
  );
}

// The minimum heights keep the dial under the finger when a recording starts.
const styles = StyleSheet.create({
  prompt: { flexGrow: 1, minHeight: 120 },
  time: { fontSize: AMOUNT_FONT_SIZES.hero, lineHeight: 64, fontVariant: ['tabular-nums'] },
  dial: { alignSelf: 'center' },
  status: { minHeight: TYPOGRAPHY.section.lineHeight * 3 },
  action: { minHeight: SIZES.button },
});
