import { useEffect, useRef, useState } from 'react';

import { type RecordingOutcome, type RecordingProgress, recordVoice } from '../../../domain/capture/recordVoice';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';

type RecordingTrigger = 'hold' | 'tap';

const IDLE_PROGRESS: RecordingProgress = { elapsedMs: 0, level: 0 };

export interface VoiceRecording extends RecordingProgress {
  /** How the recording in progress was started. Undefined while there is none. */
  trigger: RecordingTrigger | undefined;
  errorMessage: string | undefined;
  /** Does nothing during a recording. */
  startRecording(trigger: RecordingTrigger): unknown;
  endRecording(outcome: RecordingOutcome): void;
}

/** Unmounting cancels the recording in progress. */
export function useVoiceRecording(onRecorded: (audio: Uint8Array) => Promise<void>): VoiceRecording {
  const services = useServices();
  const [trigger, setTrigger] = useState<RecordingTrigger>();
  const [progress, setProgress] = useState(IDLE_PROGRESS);
  const resolveOutcomeRef = useRef<(outcome: RecordingOutcome) => void>(undefined);

  const record = useAction(
    async (newTrigger: RecordingTrigger) => {
      const userOutcome = new Promise<RecordingOutcome>((resolve) => {
        resolveOutcomeRef.current = resolve;
      });
      services.system.playHaptic('selection');
      setTrigger(newTrigger);
      try {
        const audio = await recordVoice(services, { userOutcome, onProgress: setProgress });
        if (audio) await onRecorded(audio);
      } finally {
        setTrigger(undefined);
        setProgress(IDLE_PROGRESS);
      }
    },
    { errorDisplay: 'inline' },
  );

  useEffect(() => () => resolveOutcomeRef.current?.('cancel'), []);

  return {
    ...progress,
    trigger,
    errorMessage: record.errorMessage,
    startRecording: record.run,
    endRecording: (outcome) => resolveOutcomeRef.current?.(outcome),
  };
}
