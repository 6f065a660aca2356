import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentRef, type Ref, use, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getTextDirection } from '@core/text/direction';

import { radius, sizes, spacing, typography } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';

import { Field } from './Field';
import { IsInsideSheet } from './Sheet';
import { useFontScaling } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Keeps the label for screen readers only, as in a search box. */
  isLabelHidden?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

// BottomSheetTextInput moves its sheet above the keyboard, and needs a native text input to do so.
const SheetTextInput = Platform.select({
  native: BottomSheetTextInput as unknown as typeof TextInput,
  default: TextInput,
});

export function TextField({ label, hint, error, isLabelHidden, style, ...props }: TextFieldProps) {
  const colors = useColors();
  const { direction } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(IsInsideSheet) ? SheetTextInput : TextInput;
  const editableBorderColor = isFocused ? colors.primary : colors.border;
  const idleBorderColor = props.readOnly ? colors.surfaceMuted : editableBorderColor;
  const shownText = props.value || props.placeholder;
  const textDirection = shownText ? getTextDirection(shownText) : direction;
  const scaling = useFontScaling([
    styles.input,
    props.multiline && styles.multiline,
    {
      color: colors.text,
      backgroundColor: props.readOnly ? colors.surfaceMuted : colors.surface,
      borderColor: error ? colors.danger : idleBorderColor,
      textAlign: textDirection === 'rtl' ? 'right' : 'left',
      writingDirection: textDirection,
    },
    style,
  ]);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <Input
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        {...scaling}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1.5,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
