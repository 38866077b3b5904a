import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowCard } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { HUES } from '../../theme';

/** Plays a draft's recording, so that the user can check a reader's answer or complete the draft by hand. */
export function VoiceNoteCard({ audioPath }: { audioPath: string }): ReactElement {
  const { t } = useTranslation();
  const { fileSystem, recorder } = useServices();
  const [controller, setController] = useState<AbortController>();
  useEffect(() => () => controller?.abort(), [controller]);

  const playback = useAction(async () => {
    const newController = new AbortController();
    setController(newController);
    await recorder.playRecording(await fileSystem.getUri(audioPath), newController.signal);
  });

  return (
    <RowCard>
      <ListRow
        tile={{ icon: playback.isRunning ? 'stop' : 'play', color: HUES.purple }}
        title={t('capture.drafts.inputs.voice')}
        subtitle={t(playback.isRunning ? 'capture.playback.stop' : 'capture.playback.play')}
        onPress={playback.isRunning ? () => controller?.abort() : playback.run}
      />
    </RowCard>
  );
}
