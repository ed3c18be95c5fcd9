import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  errorMessage?: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control with its label above it and its error below it. */
export function Field({ label, hint, errorMessage, style, children }: Props) {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      </View>
      {children}
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
