import { radii, sizes } from '@core/tokens';
import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { createThemedStyles, fonts, useColors } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

/** Props for text that the keyboard must leave exactly as typed. */
export const LITERAL_TEXT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

export interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
}

export function Input({
  label,
  icon,
  leading,
  trailing,
  hasError,
  frameStyle,
  style,
  onBlur,
  ...props
}: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, frameStyle, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} />
        </View>
      )}
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          Boolean(icon ?? leading) && styles.afterLeading,
          props.multiline && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  icon: { paddingLeft: 12, paddingRight: 8 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    padding: 12,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  afterLeading: { paddingLeft: 0 },
  multiline: { maxHeight: 220, textAlignVertical: 'top' },
}));
