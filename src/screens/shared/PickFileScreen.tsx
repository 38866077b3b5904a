import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  Header,
  Icon,
  type IconName,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components';
import type { PickedFile } from '../../domain/platform/documents';
import type { ProgressListener } from '../../domain/scheduling';
import { useAction } from '../../hooks/useAction';
import { useProgressAction } from '../../hooks/useProgressAction';
import { useServices } from '../../hooks/useServices';
import { ProgressScreen } from './ProgressScreen';

interface PickFileScreenProps {
  title: string;
  intro: { icon: IconName; title: string; message: string };
  notes: { icon: IconName; text: string }[];
  readingTitle: string;
  readFile(file: PickedFile, onProgress: ProgressListener): Promise<void>;
}

/** The first step of a restore or an import. It also shows why a file was refused. */
export function PickFileScreen({ title, intro, notes, readingTitle, readFile }: PickFileScreenProps): ReactElement {
  const { t } = useTranslation();
  const { documents } = useServices();
  const reading = useProgressAction((onProgress, file: PickedFile) => readFile(file, onProgress), {
    errorDisplay: 'inline',
  });
  const picking = useAction(async () => {
    const file = await documents.pickFile();
    if (file) await reading.run(file);
  });

  if (reading.isRunning) return <ProgressScreen title={readingTitle} fraction={reading.fraction} />;
  const buttonLabel = t(reading.error ? 'backup.chooseAnotherFile' : 'backup.chooseFile');
  return (
    <Screen header={<Header title={title} />} footer={<Button label={buttonLabel} onPress={picking.run} />}>
      {reading.error ? (
        <ErrorState title={t('backup.unreadableFile')} error={reading.error} />
      ) : (
        <EmptyState {...intro} />
      )}
      <Card>
        {notes.map(({ icon, text }) => (
          <Row key={icon} gap="md">
            <Icon name={icon} color="accent" />
            <Stack flex={1}>
              <Text variant="secondary">{text}</Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}
