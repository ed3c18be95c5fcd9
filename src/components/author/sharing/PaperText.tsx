import { lightColors } from '@core/tokens';
import { Text, type TextProps, View } from 'react-native';

import { Logo } from '@/components/common/Brand';
import { layout } from '@/constants/layout';
import { fonts } from '@/constants/theme';

interface Props extends TextProps {
  size: number;
  isBold?: boolean;
}

/** Text on a picture of a page. It ignores dark mode and the system's text size, as print does. */
export function PaperText({ size, isBold, style, ...props }: Props) {
  const weight = isBold
    ? { fontFamily: fonts.bold, color: lightColors.text }
    : { fontFamily: fonts.medium, color: lightColors.textSecondary };
  return (
    <Text
      allowFontScaling={false}
      {...props}
      style={[weight, { maxWidth: '100%', fontSize: size, lineHeight: size * 1.25 }, style]}
    />
  );
}

export function PaperBrand({ size }: { size: number }) {
  return (
    <View style={[layout.row, { gap: size / 2 }]}>
      <Logo size={size * 1.7} />
      <PaperText size={size} isBold>
        Quizfern
      </PaperText>
    </View>
  );
}
