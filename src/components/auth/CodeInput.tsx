import { radii } from '@core/tokens';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';

export const CODE_LENGTH = 6;

/** Six boxes drawn under one invisible input, so that paste and one-time-code autofill work. */
export function CodeInput({
  code,
  hasError,
  onChange,
}: {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={layout.row}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, hasError && styles.invalid, index === code.length && styles.current]}
          >
            <Text variant="display" maxFontSizeMultiplier={1.4}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 58,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  current: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  // iOS ignores touches on a view whose opacity is 0.01 or less, which would hide the Paste menu.
  input: { opacity: 0.02, color: 'transparent' },
}));
