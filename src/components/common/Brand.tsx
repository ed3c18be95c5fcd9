import { buildLogoSvg } from '@core/artwork';
import { fixedColors } from '@core/tokens';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { layout } from '@/constants/layout';

import { Text } from './Text';

const { headerMiddle: green, onHeader: white } = fixedColors;

export function Logo({ size, isOnGradient }: { size: number; isOnGradient?: boolean }) {
  return (
    <SvgXml
      xml={isOnGradient ? buildLogoSvg(green, white) : buildLogoSvg(white, green)}
      width={size}
      height={size}
    />
  );
}

export function Brand({ isOnGradient }: { isOnGradient?: boolean }) {
  return (
    <View style={layout.row}>
      <Logo size={28} isOnGradient={isOnGradient} />
      <Text variant="heading" color={isOnGradient ? 'onHeader' : 'text'} allowFontScaling={false}>
        Quizfern
      </Text>
    </View>
  );
}
