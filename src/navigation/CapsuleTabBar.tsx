import { radii, shadows } from '@core/tokens';
import Ionicons from '@expo/vector-icons/Ionicons';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { Animated, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { layout } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/constants/theme';

type TabIconName = 'albums' | 'library' | 'settings' | 'people' | 'stats-chart' | 'trophy';

export function createTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ focused, ...props }) => <Ionicons name={focused ? icon : `${icon}-outline`} {...props} />,
  };
}

/** The tab bar that floats over its screens. They read its height with useBottomPadding. */
export function CapsuleTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const { tabBarStyle } = descriptors[state.routes[state.index].key].options;
  return (
    <Animated.View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[layout.column, styles.frame, tabBarStyle]}
    >
      <View role="tablist" style={[styles.capsule, { marginBottom: Math.max(insets.bottom, 12) }]}>
        {state.routes.map((route, index) => {
          const { title = route.name, tabBarIcon } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const colorName = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              label={title}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              {tabBarIcon?.({ focused: isSelected, color: colors[colorName], size: 22 })}
              <Text variant="caption" color={colorName} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { position: 'absolute', bottom: 0, pointerEvents: 'box-none' },
  capsule: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 62,
    borderRadius: radii.sheet,
  },
}));
