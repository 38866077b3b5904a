import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone, TONES } from '../../theme';
import { Row } from '../layout/Stack';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FootnoteProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
}

/** A line of explanation under a card or field. */
export function Footnote({ text, icon, tone = 'neutral' }: FootnoteProps): ReactElement {
  return (
    <Row gap="xs" align="flex-start" style={styles.footnote}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={15} color={TONES[tone].text} />
        </View>
      )}
      <Text variant="secondary" color={TONES[tone].text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
  icon: { paddingTop: 1 },
});
