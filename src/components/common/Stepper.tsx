import { StyleSheet } from 'react-native';

import { fonts } from '@/constants/theme';
import type { Range } from '@/utils/fieldSchemas';

import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  label: string;
  range: Range;
  value: string;
  onChange(value: string): void;
  hasError?: boolean;
}

/** A whole number that can be typed or stepped. */
export function Stepper({ label, range: { min, max }, value, onChange, hasError }: Props) {
  const number = Math.trunc(Number(value)) || 0;

  function stepValue(step: number): void {
    onChange(String(Math.min(max, Math.max(min, number + step))));
  }

  return (
    <Input
      label={label}
      inputMode="numeric"
      selectTextOnFocus
      maxFontSizeMultiplier={1.3}
      value={value}
      onChangeText={onChange}
      hasError={hasError}
      leading={
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          isDisabled={number <= min}
          onPress={() => stepValue(-1)}
        />
      }
      trailing={
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          isDisabled={number >= max}
          onPress={() => stepValue(1)}
        />
      }
      frameStyle={styles.frame}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  frame: { width: 132 },
  input: { paddingRight: 0, fontFamily: fonts.bold, textAlign: 'center' },
});
