import { formatShareCode, removeScheme } from '@core/shareCode';
import { normalizeText } from '@core/text';
import { fixedColors } from '@core/tokens';
import type { Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { QrCode } from '@/components/common/QrCode';
import { layout } from '@/constants/layout';
import type { SharedQuiz } from '@/utils/sharedQuiz';

import { PaperBrand, PaperText } from './PaperText';

const IMAGE_WIDTH_PIXELS = 1200;

function convertToPoints(pixels: number): number {
  return pixels / PixelRatio.get();
}

/** The picture that "Save QR image" captures. It is laid out off screen at its full size, so it is sharp. */
export function QrImage({ quiz, ref }: { quiz: SharedQuiz; ref: Ref<View> }) {
  return (
    <View aria-hidden style={styles.offScreen}>
      <View
        ref={ref}
        collapsable={false}
        style={[
          styles.image,
          {
            width: convertToPoints(IMAGE_WIDTH_PIXELS),
            gap: convertToPoints(16),
            padding: convertToPoints(72),
          },
        ]}
      >
        <PaperText size={convertToPoints(64)} isBold style={layout.centeredText}>
          {normalizeText(quiz.title)}
        </PaperText>
        <QrCode url={quiz.shareUrl} size={convertToPoints(1000)} medium="print" />
        <PaperText size={convertToPoints(104)} isBold style={{ letterSpacing: convertToPoints(12) }}>
          {formatShareCode(quiz.shareCode)}
        </PaperText>
        <PaperText
          size={convertToPoints(44)}
          style={[layout.centeredText, { marginBottom: convertToPoints(24) }]}
        >
          {removeScheme(quiz.shareUrl)}
        </PaperText>
        <PaperBrand size={convertToPoints(44)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: {
    position: 'absolute',
    bottom: '100%',
    left: -2 * IMAGE_WIDTH_PIXELS,
    width: IMAGE_WIDTH_PIXELS,
  },
  image: { alignItems: 'center', backgroundColor: fixedColors.paper },
});
