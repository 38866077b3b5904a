import type { ReactElement } from 'react';

import { ListRow, RowCard } from '../../../src/components';
import { chooseFile, readBlob } from '../../browser/chooseFile';
import type { SectionProps } from '../sectionProps';

async function loadMedia(accept: string, setMedia: (bytes: Uint8Array, mimeType: string) => void): Promise<void> {
  const file = await chooseFile(accept);
  if (file) setMedia(await readBlob(file), file.type);
}

export default function MediaSection({ environment }: SectionProps): ReactElement | null {
  const { camera, recorder } = environment.fakes;
  if (!camera || !recorder) return null;
  return (
    <RowCard>
      <ListRow title="Choose the camera's image" hasChevron onPress={() => loadMedia('image/*', camera.setImage)} />
      <ListRow title="Choose the recorder's audio" hasChevron onPress={() => loadMedia('.m4a', recorder.setAudio)} />
    </RowCard>
  );
}
