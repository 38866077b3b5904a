import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet, View } from 'react-native';

import { formatSign } from '../../domain/money/formatMoney';
import { readMinorUnits } from '../../domain/money/parseAmount';
import { useFormatter } from '../../hooks/useFormatter';
import { RADII, SIZES, SPACING, useTheme } from '../../theme';
import { Chip } from '../controls/Chip';
import { InlineError } from '../feedback/InlineError';
import { Row, Stack } from '../layout/Stack';
import { LargeAmount } from '../text/LargeAmount';
import { Text } from '../text/Text';
import { useFittedAmountStyle } from '../text/useFittedAmountStyle';
import { Input, type InputProps } from './Input';

export interface HeroAmountFieldProps extends Omit<InputProps, 'onFocusChange' | 'style'> {
  currency: string;
  /** Draws a sign before the amount. The typed text is unsigned. */
  direction?: 'outflow' | 'inflow';
  isMissing?: boolean;
  isCurrencyMissing?: boolean;
  /** Adds the currency chip above the amount. */
  onCurrencyPress?(): void;
  hint?: string;
  error?: string;
}

/** The amount that dominates a form. It shows the text as typed while focused or invalid, and formatted otherwise. */
export function HeroAmountField({
  currency,
  direction,
  isMissing,
  isCurrencyMissing,
  onCurrencyPress,
  hint,
  error,
  ...inputProps
}: HeroAmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { decimalMark, getMoneyParts } = useFormatter();
  const [isFocused, setIsFocused] = useState(false);

  const signFactor = direction === 'outflow' ? -1 : 1;
  const sign = direction ? 'always' : 'never';
  const zero = getMoneyParts(0, currency, { isAlwaysVisible: true });
  const prefix = formatSign(signFactor, sign) + zero.prefix;
  const placeholder = zero.integer + zero.fraction;
  const text = inputProps.value || placeholder;
  const fittedStyle = useFittedAmountStyle('hero', (prefix + text + zero.suffix).length);
  const textStyle = [fittedStyle, { color: direction === 'inflow' ? colors.positive : colors.text }];
  const { minorUnits } = readMinorUnits(inputProps.value, currency, decimalMark);
  const isFormatted = !isFocused && minorUnits > 0;

  function renderText(content: string, isSpacer = false): ReactElement {
    return (
      <NativeText aria-hidden allowFontScaling={false} numberOfLines={1} style={[textStyle, isSpacer && styles.spacer]}>
        {content}
      </NativeText>
    );
  }

  return (
    <Stack gap="none" align="center" style={styles.field}>
      {onCurrencyPress && (
        <Chip
          label={currency}
          accessibilityLabel={`${t('money.currency')}, ${currency}`}
          tone={isCurrencyMissing ? 'warning' : undefined}
          icon={isCurrencyMissing ? 'alert-circle' : undefined}
          trailingIcon="chevron-down"
          onPress={onCurrencyPress}
        />
      )}
      <Row
        gap="none"
        paddingHorizontal="md"
        style={[styles.amount, isMissing && { backgroundColor: colors.warningTint }]}
      >
        {!isFormatted && renderText(prefix)}
        {/* The text under the input gives the input its width. */}
        <View style={styles.inputFrame}>
          {isFormatted ? (
            <LargeAmount
              size="hero"
              minorUnits={signFactor * minorUnits}
              currency={currency}
              sign={sign}
              isAlwaysVisible
            />
          ) : (
            renderText(text, true)
          )}
          <Input
            inputMode="decimal"
            placeholder={placeholder}
            allowFontScaling={false}
            {...inputProps}
            onFocusChange={setIsFocused}
            style={[textStyle, styles.input, isFormatted && styles.transparentInput]}
          />
        </View>
        {!isFormatted && renderText(zero.suffix)}
      </Row>
      <InlineError message={error} />
      {!error && !!hint && (
        <Text variant="secondary" align="center">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: SPACING.sm },
  amount: { minHeight: 72, maxWidth: '100%', borderRadius: RADII.md },
  inputFrame: { flexShrink: 1, minWidth: SIZES.touchTarget },
  spacer: { opacity: 0, paddingRight: SPACING.sm },
  input: { position: 'absolute', width: '100%', height: '100%' },
  // iOS does not deliver touches to a view whose opacity is 0.01 or less.
  transparentInput: { color: 'transparent', opacity: 0.02 },
});
