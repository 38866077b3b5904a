import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, RADII, SIZES, SPACING } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Stack';
import { Icon } from '../text/Icon';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Omit<InputProps, 'onFocusChange' | 'style'> {
  /** The field's share of a `Row`. */
  flex?: number;
}

/** `label` is also the placeholder. */
export function SearchField({ flex, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row flex={flex} style={[styles.frame, isFocused && styles.focused]}>
      <Icon name="search" size={18} color="secondaryText" />
      <Input
        placeholder={inputProps.label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        onFocusChange={setIsFocused}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.search.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: RADII.full,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  input: { flex: 1, minHeight: SIZES.touchTarget },
}));
