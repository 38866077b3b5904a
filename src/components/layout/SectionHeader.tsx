import type { ReactElement } from 'react';

import { createThemedStyles, SIZES, SPACING } from '../../theme';
import { type LabeledAction, Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Row } from './Stack';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: LabeledAction;
  /** Adds the spacing that a list lacks, and an opaque background for a sticky header. */
  isListItem?: boolean;
}

export function SectionHeader({ title, detail, action, isListItem }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Row wraps justify="space-between" paddingHorizontal="xs" style={isListItem ? styles.listItem : styles.header}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {!!detail && <Text variant="secondary">{detail}</Text>}
      {action && (
        <Touchable {...action} style={styles.action}>
          <Text variant="secondary">{action.label}</Text>
          <Icon name="chevron-forward" size={13} color="secondaryText" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingTop: SPACING.xs },
  listItem: { paddingTop: SPACING.lg, paddingBottom: SPACING.md, backgroundColor: colors.page },
  action: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: SIZES.touchTarget, marginVertical: -10 },
}));
