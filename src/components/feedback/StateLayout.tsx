import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';

interface StateLayoutProps {
  graphic: ReactNode;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** The centred layout of the empty, error and progress states. */
export function StateLayout({ graphic, title, message, children }: StateLayoutProps): ReactElement {
  return (
    <Stack gap="lg" align="center" justify="center" paddingHorizontal="lg" paddingVertical="xxl" style={styles.state}>
      {graphic}
      <Stack gap="xs" style={styles.column}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        )}
      </Stack>
      <Stack gap="xs" style={styles.column}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  column: { width: '100%', maxWidth: 310 },
});
