import type { ReactNode } from 'react';
import { type AccessibilityProps, type Insets, Platform, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export interface TouchableProps extends AccessibilityProps {
  label: string;
  onPress(): void;
  onLongPress?(): void;
  isDisabled?: boolean;
  hitSlop?: Insets | number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  isDisabled = false,
  children,
  ...props
}: TouchableProps) {
  return (
    <TouchableRipple
      borderless
      // iOS has no trait for a tab, and would read it as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
