import { formatShareCode, getHost, removeScheme } from '@core/shareCode';
import { normalizeText } from '@core/text';
import { fixedColors, lightColors, shadows } from '@core/tokens';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { QrCode } from '@/components/common/QrCode';
import { layout } from '@/constants/layout';
import { buildFactIconSvg, buildFramedQrSvg } from '@/utils/flyer/flyerHtml';
import {
  calculateFontSizes,
  CONTENT_HEIGHT_FRACTION,
  type Flyer,
  HANDOUT_COUNT,
  PAGE_MARGIN,
  PAPER_SIZES,
  POSTER_STEPS,
} from '@/utils/flyer/flyerOptions';
import { describeQuizSize } from '@/utils/sharedQuiz';

import { PaperBrand, PaperText } from './PaperText';

/** A picture of the flyer. It is laid out at the paper's size in points, and then scaled to `width`. */
export function FlyerThumbnail({ flyer, width }: { flyer: Flyer; width: number }) {
  const paper = PAPER_SIZES[flyer.paperName];
  const scale = width / paper.width;
  return (
    <View
      accessible
      role="img"
      aria-label="Preview of the flyer"
      style={[styles.frame, { width, height: paper.height * scale }]}
    >
      <View style={[styles.page, paper, { transform: [{ scale }] }]}>
        <View style={{ height: paper.height * CONTENT_HEIGHT_FRACTION }}>
          {flyer.layout === 'poster' ? <Poster {...flyer} /> : <Handouts {...flyer} />}
        </View>
      </View>
    </View>
  );
}

function Poster({ quiz, organization }: Flyer) {
  const fontSizes = calculateFontSizes(quiz);
  return (
    <View style={styles.poster}>
      <View style={[layout.spacedRow, styles.posterHeader]}>
        <PaperBrand size={16} />
        <PaperText size={12} style={styles.organization}>
          {organization}
        </PaperText>
      </View>
      <PaperText size={fontSizes.posterTitle} isBold style={layout.centeredText}>
        {normalizeText(quiz.title)}
      </PaperText>
      {quiz.description && (
        <PaperText size={fontSizes.description} style={layout.centeredText}>
          {normalizeText(quiz.description)}
        </PaperText>
      )}
      <View style={layout.row}>
        {describeQuizSize(quiz).map((fact, index) => (
          <View key={fact} style={[layout.row, styles.fact]}>
            <SvgXml xml={buildFactIconSvg(index)} width={13} height={13} />
            <PaperText size={12}>{fact}</PaperText>
          </View>
        ))}
      </View>
      <View style={styles.posterQr}>
        <SvgXml xml={buildFramedQrSvg(quiz.shareUrl)} width="100%" height="100%" />
      </View>
      <View style={styles.joinDetails}>
        <PaperText size={12}>No camera? Go to {getHost(quiz.shareUrl)} and enter</PaperText>
        <PaperText size={32} isBold style={styles.posterCode}>
          {formatShareCode(quiz.shareCode)}
        </PaperText>
        <PaperText size={12}>{quiz.shareUrl}</PaperText>
      </View>
      <View style={[layout.spacedRow, styles.steps]}>
        {POSTER_STEPS.map((step, index) => (
          <View key={step} style={layout.row}>
            <PaperText size={12} isBold style={styles.stepNumber}>
              {index + 1}
            </PaperText>
            <PaperText size={12} isBold>
              {step}
            </PaperText>
          </View>
        ))}
      </View>
    </View>
  );
}

function Handouts({ quiz }: Flyer) {
  return (
    <View style={styles.handouts}>
      {Array.from({ length: HANDOUT_COUNT }, (_, index) => (
        <View key={index} style={styles.handout}>
          <QrCode url={quiz.shareUrl} size={112} medium="print" />
          <View style={styles.handoutDetails}>
            <PaperBrand size={8} />
            <PaperText size={calculateFontSizes(quiz).handoutTitle} isBold>
              {normalizeText(quiz.title)}
            </PaperText>
            <PaperText size={8}>{describeQuizSize(quiz).join(' · ')}</PaperText>
            <PaperText size={8}>{`Scan, or go to\n${removeScheme(quiz.shareUrl)}`}</PaperText>
            <PaperText size={13} isBold>
              {formatShareCode(quiz.shareCode)}
            </PaperText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: fixedColors.paper,
    boxShadow: shadows.raised,
  },
  page: { position: 'absolute', padding: PAGE_MARGIN, transformOrigin: 'top left' },
  poster: { flex: 1, alignItems: 'center', gap: 10 },
  posterHeader: {
    alignSelf: 'stretch',
    gap: 24,
    marginBottom: 8,
    paddingBottom: 12,
    borderBottomWidth: 2,
    borderColor: lightColors.primary,
  },
  organization: { flexShrink: 1, textAlign: 'right' },
  fact: {
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: lightColors.inputBorder,
    borderRadius: 8,
  },
  posterQr: { flex: 1, alignSelf: 'stretch' },
  joinDetails: { alignItems: 'center' },
  posterCode: { letterSpacing: 3 },
  steps: { alignSelf: 'stretch', paddingTop: 12, borderTopWidth: 1, borderColor: lightColors.border },
  stepNumber: {
    width: 26,
    borderWidth: 1,
    borderColor: lightColors.primary,
    borderRadius: 13,
    color: lightColors.primary,
    lineHeight: 24,
    textAlign: 'center',
  },
  handouts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  handout: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '50%',
    height: '25%',
    padding: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: lightColors.inputBorder,
  },
  handoutDetails: { flex: 1, gap: 5 },
});
