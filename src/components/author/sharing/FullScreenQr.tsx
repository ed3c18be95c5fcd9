import { formatShareCode, getHost } from '@core/shareCode';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Brand } from '@/components/common/Brand';
import { Gradient } from '@/components/common/Gradient';
import { HeaderFigure } from '@/components/common/HeaderFigure';
import { IconButton } from '@/components/common/IconButton';
import { QrCode } from '@/components/common/QrCode';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';
import { usePresentation } from '@/hooks/usePresentation';
import { useQuizActivity } from '@/hooks/useQuizzes';
import type { SharedQuiz } from '@/utils/sharedQuiz';

const MARGIN = 16;

export function FullScreenQr({ quiz }: { quiz: SharedQuiz }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const activity = useQuizActivity(quiz.id).data;
  const [qrSize, setQrSize] = useState(Math.min(width, height) / 2);
  usePresentation();

  const isLandscape = width > height;
  const textWidth = (width - insets.left - insets.right) / (isLandscape ? 2 : 1) - 2 * MARGIN;
  const padding = {
    paddingTop: insets.top + MARGIN,
    paddingBottom: Math.max(insets.bottom, MARGIN),
    paddingLeft: insets.left + MARGIN,
    paddingRight: insets.right + MARGIN,
  };
  const topRow = (
    <View style={layout.spacedRow}>
      <Brand isOnGradient />
      <IconButton icon="close" label="Close" variant="onHeader" onPress={navigation.goBack} />
    </View>
  );

  /** Renders a line whose size is a fraction of the available width, so that it can be read across a room. */
  function renderLine(text: string, widthFraction: number, variant: 'title' | 'body') {
    const fontSize = textWidth * widthFraction;
    return (
      <Text
        variant={variant}
        color="onHeader"
        allowFontScaling={false}
        numberOfLines={2}
        style={[{ fontSize, lineHeight: fontSize * 1.3 }, !isLandscape && layout.centeredText]}
      >
        {text}
      </Text>
    );
  }

  return (
    <Gradient style={[styles.screen, isLandscape && styles.landscape, padding]}>
      {!isLandscape && topRow}
      <View
        style={styles.qrArea}
        onLayout={({ nativeEvent }) =>
          setQrSize(Math.min(nativeEvent.layout.width, nativeEvent.layout.height))
        }
      >
        <View style={styles.qrCode}>
          <QrCode url={quiz.shareUrl} size={qrSize} medium="screen" />
        </View>
      </View>
      <View style={[styles.details, isLandscape && layout.fill]}>
        {isLandscape && topRow}
        <View>
          {renderLine(quiz.title, 0.06, 'title')}
          {renderLine('Scan, or enter the code at', 0.046, 'body')}
          {renderLine(getHost(quiz.shareUrl), 0.075, 'title')}
          {renderLine(formatShareCode(quiz.shareCode), 0.135, 'title')}
        </View>
        <View style={layout.row}>
          <HeaderFigure count={activity?.startedCount} label="Started" />
          <HeaderFigure count={activity?.submittedCount} label="Submitted" />
        </View>
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: MARGIN },
  landscape: { flexDirection: 'row' },
  qrArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the area's size does not depend on the code's.
  qrCode: { position: 'absolute' },
  details: { justifyContent: 'space-between', gap: 8 },
});
