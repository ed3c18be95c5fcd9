import { type Colors, fixedColors } from '@core/tokens';
import { Text as NativeText, type TextProps } from 'react-native';

import { typography, useColors } from '@/constants/theme';

export type ColorName = keyof Colors | 'onHeader';

export function useColor(name: ColorName): string {
  const colors = useColors();
  return name === 'onHeader' ? fixedColors.onHeader : colors[name];
}

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: Props) {
  const textColor = useColor(color);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[typography[variant], { color: textColor, minWidth: 0, maxWidth: '100%' }, style]}
    />
  );
}
