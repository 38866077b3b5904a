import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Footnote } from '../text/Footnote';
import { useAnnouncement } from './useAnnouncement';

export function InlineError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert">
      <Footnote text={message} icon="alert-circle" tone="negative" />
    </View>
  );
}
