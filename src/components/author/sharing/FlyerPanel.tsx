import { sizes } from '@core/tokens';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { Text } from '@/components/common/Text';
import { listChoices } from '@/constants/labels';
import { layout } from '@/constants/layout';
import { useDevice } from '@/context/ServicesContext';
import { useAuthor } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { buildFileName } from '@/utils/fileNames';
import { buildFlyerPrintJob } from '@/utils/flyer/flyerHtml';
import { type FlyerLayout, getDefaultPaperName, HANDOUT_COUNT } from '@/utils/flyer/flyerOptions';
import type { SharedQuiz } from '@/utils/sharedQuiz';

import { FlyerThumbnail } from './FlyerThumbnail';

const LAYOUT_SEGMENTS = listChoices({ poster: 'Poster', handouts: `${HANDOUT_COUNT} handouts` });
const PAPER_SEGMENTS = listChoices({ A4: 'A4', Letter: 'Letter' });

export function FlyerPanel({ quiz }: { quiz: SharedQuiz }) {
  const device = useDevice();
  const { organization } = useAuthor();
  const { width } = useWindowDimensions();
  const isSmallScreen = useIsSmallScreen();
  const [flyerLayout, setFlyerLayout] = useState<FlyerLayout>('poster');
  const [paperName, setPaperName] = useState(() => getDefaultPaperName(device.getRegionCode()));
  const flyer = { quiz, organization, layout: flyerLayout, paperName };

  const printing = useAction(() => device.printPage(buildFlyerPrintJob(flyer)));
  // The share sheet offers Save to Files; the app's own directories are not visible to the user.
  const download = useAction(async () => {
    await device.shareFile(
      await device.createPdf(buildFileName(quiz.title, `${flyerLayout}.pdf`), buildFlyerPrintJob(flyer)),
    );
  });

  return (
    <>
      <ScreenHeader title="Flyer" subtitle={quiz.title} leaveButton="close" />
      <ScrollContent>
        <SegmentedTabs
          label="Layout"
          segments={LAYOUT_SEGMENTS}
          value={flyerLayout}
          onChange={setFlyerLayout}
        />
        <FlyerThumbnail flyer={flyer} width={Math.min(width, sizes.column) - 3 * sizes.screenMargin} />
        <View style={layout.spacedRow}>
          <Text variant="label">Paper size</Text>
          <View style={styles.paperTabs}>
            <SegmentedTabs
              label="Paper size"
              segments={PAPER_SEGMENTS}
              value={paperName}
              onChange={setPaperName}
            />
          </View>
        </View>
      </ScrollContent>
      <ScreenFooter>
        <Button
          label="Print"
          icon="print-outline"
          variant="outlined"
          isBusy={printing.isPending}
          isDisabled={download.isPending}
          onPress={printing.run}
          style={layout.grow}
        />
        <Button
          label="Download flyer PDF"
          icon={isSmallScreen ? undefined : 'download-outline'}
          isBusy={download.isPending}
          isDisabled={printing.isPending}
          onPress={download.run}
          style={styles.download}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ paperTabs: { width: 180 }, download: { flexGrow: 6 } });
