import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, fonts, radii, sizes, spacing, typeScale } from '../../theme';
import { Column } from './Layout';
import { Typography } from './Typography';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  /** Makes the surrounding `Sheet` move above the keyboard. */
  isInSheet?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  isInSheet = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  const note = error ?? hint;
  return (
    <Column gap="xs">
      <Typography variant="label" weight="medium">
        {label}
      </Typography>
      <Input
        aria-label={label}
        accessibilityHint={note}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
      {note !== undefined && (
        <Typography variant="label" color={error === undefined ? 'textMuted' : 'danger'}>
          {note}
        </Typography>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: sizes.focusBorder,
    borderColor: colors.field,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
  },
  multiline: { minHeight: sizes.multilineField, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});
