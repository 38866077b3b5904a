import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SIZES, SPACING } from '../../theme';
import { Chip } from '../controls/Chip';
import { InlineError } from '../feedback/InlineError';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { RowContainer } from './RowContainer';

export interface FieldRowProps {
  label: string;
  icon?: IconName;
  value?: string;
  valueColor?: ColorName;
  /** Shown while there is no value, as in "Optional". */
  placeholder?: string;
  /** Tints the value. With no value, it shows `placeholder` or "Choose one". */
  isMissing?: boolean;
  error?: string;
  isDisabled?: boolean;
  onPress?(): unknown;
  /** Replaces the value's text. */
  children?: ReactNode;
}

export function FieldRow(props: FieldRowProps): ReactElement {
  const { label, icon, value, valueColor, placeholder, isMissing, error, isDisabled, onPress, children } = props;
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const text = value || placeholder || (isMissing ? t('common.fields.chooseOne') : '');
  const valueView = isMissing ? (
    <Chip label={text} tone="warning" icon="alert-circle" />
  ) : (
    <Text
      variant={value ? 'bodyStrong' : 'label'}
      color={value ? valueColor : 'secondaryText'}
      align={isTextLarge ? 'left' : 'right'}
      numberOfLines={onPress ? 2 : undefined}
      style={styles.valueText}
    >
      {text}
    </Text>
  );
  return (
    <View>
      <RowContainer labelParts={[label, text]} minHeight={SIZES.fieldRow} isDisabled={isDisabled} onPress={onPress}>
        {icon && <Icon name={icon} color="secondaryText" />}
        <View style={[styles.body, !isTextLarge && styles.inlineBody, onPress && styles.bodyBeforeChevron]}>
          <Text color="secondaryText" style={!isTextLarge && !!(text || children) && styles.inlineLabel}>
            {label}
          </Text>
          <View style={isTextLarge ? styles.stackedValue : styles.inlineValue}>{children ?? valueView}</View>
        </View>
        {onPress && <Icon name="chevron-forward" size={16} color="secondaryText" />}
      </RowContainer>
      {!!error && (
        <View style={styles.error}>
          <InlineError message={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  bodyBeforeChevron: { marginRight: -SPACING.xs },
  inlineBody: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inlineLabel: { maxWidth: '55%' },
  inlineValue: { flex: 1, alignItems: 'flex-end' },
  stackedValue: { alignItems: 'flex-start' },
  valueText: { maxWidth: '100%' },
  error: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
