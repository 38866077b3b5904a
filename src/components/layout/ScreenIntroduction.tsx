import type { ReactElement, ReactNode } from 'react';

import { Text } from '../text/Text';
import { Stack } from './Stack';

interface ScreenIntroductionProps {
  graphic?: ReactNode;
  title: string;
  message: string;
}

/** The centred heading above a screen's cards. */
export function ScreenIntroduction({ graphic, title, message }: ScreenIntroductionProps): ReactElement {
  return (
    <Stack paddingHorizontal="md" paddingVertical="xs">
      {graphic}
      <Stack gap="xs">
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Stack>
    </Stack>
  );
}
