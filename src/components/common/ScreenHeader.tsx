import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

const LEAVE_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Go back' },
  close: { icon: 'close', label: 'Close' },
} as const;

/** The plain bar at the top of a screen, clear of the status bar. */
export function HeaderBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + 8 }]}>
      <View style={[layout.column, styles.content]}>{children}</View>
    </View>
  );
}

interface Props {
  title: string;
  subtitle?: string;
  /** A tab's screen has none, and gets a larger title. */
  leaveButton?: keyof typeof LEAVE_BUTTONS;
  onLeave?(): void;
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, leaveButton, onLeave, children }: Props) {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <View style={[layout.row, { gap: 12 }]}>
        {leaveButton && (
          <IconButton
            {...LEAVE_BUTTONS[leaveButton]}
            variant="outlined"
            onPress={onLeave ?? navigation.goBack}
          />
        )}
        <View style={layout.fill}>
          <Text
            role="heading"
            variant={leaveButton ? 'heading' : 'display'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
    </HeaderBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: 10 },
}));
