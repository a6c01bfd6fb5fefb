import { useState, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { fonts, radius, spacing } from '../theme/tokens';
import { ErrorMessage } from './ErrorMessage';
import { SectionHeader } from './headers';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, where the placeholder names the field. */
  isLabelHidden?: boolean;
  /** Stands at the right end of the label, such as a character count. */
  hint?: string;
  icon?: IconName;
  error?: string | null;
  /** Shows a clear button while the field has text. */
  onClear?: () => void;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  icon,
  error,
  onClear,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? 'accent' : 'border';
  return (
    <Column $gap="sm">
      {!isLabelHidden && (
        <SectionHeader title={label}>
          {hint !== undefined && <Text variant="caption">{hint}</Text>}
        </SectionHeader>
      )}
      <FieldFrame $borderColor={error ? 'danger' : focusColor}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.textPrimary },
          ]}
          {...inputProps}
        />
        {onClear && Boolean(inputProps.value) && (
          <IconButton
            icon="close-circle"
            label="Clear"
            size={20}
            color="textSecondary"
            onPress={onClear}
          />
        )}
      </FieldFrame>
      {error ? <ErrorMessage message={error} /> : null}
    </Column>
  );
}

export const FieldFrame = styled(Row)<{ $borderColor: ColorName }>`
  gap: 10px;
  min-height: 52px;
  padding: 0px ${spacing.xs}px 0px 14px;
  border-radius: ${radius.control}px;
  border-width: 1px;
  border-color: ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingLeft: 0,
    paddingRight: 10,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, lineHeight: 23, textAlignVertical: 'top' },
});
