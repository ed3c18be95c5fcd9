import { isLoopbackUrl } from '@core/shareCode';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '@/components/common/Button';
import { TouchableCard } from '@/components/common/Card';
import { FieldError } from '@/components/common/FieldError';
import { GradientHeader } from '@/components/common/Gradient';
import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { PermissionDialog } from '@/components/common/PermissionDialog';
import { ScreenFooter } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';
import { useShareActions } from '@/hooks/useShareActions';
import { useStackNavigation } from '@/navigation/routes';
import type { SharedQuiz } from '@/utils/sharedQuiz';

import { ActivityCard } from './ActivityCard';
import { QrImage } from './QrImage';
import { ShareCard } from './ShareCard';
import { ShareMenu } from './ShareMenu';

const HEADER_OVERLAP = 96;

export function SharePanel({ quiz }: { quiz: SharedQuiz }) {
  const navigation = useStackNavigation();
  const imageRef = useRef<View>(null);
  const actions = useShareActions(quiz, imageRef);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const params = { quizId: quiz.id };
  return (
    <>
      <GradientHeader style={styles.header}>
        <View style={layout.row}>
          <IconButton icon="chevron-back" label="Go back" variant="onHeader" onPress={navigation.goBack} />
          <Text role="heading" variant="heading" color="onHeader" style={styles.title}>
            Share
          </Text>
          <IconButton
            icon="ellipsis-horizontal"
            label="More ways to share"
            variant="onHeader"
            onPress={() => setIsMenuOpen(true)}
          />
        </View>
      </GradientHeader>
      <ScrollView style={styles.viewport} contentContainerStyle={[layout.content, styles.content]}>
        {isLoopbackUrl(quiz.shareUrl) && (
          <Notice
            tone="warning"
            icon="warning"
            message="Other devices cannot open this link. The server’s PUBLIC_URL points only to the server itself."
          />
        )}
        <ShareCard quiz={quiz} onCopy={actions.copyLink.run} />
        <View style={styles.tiles}>
          <ShareTile
            icon="easel-outline"
            label={'Show\nfull screen'}
            onPress={() => navigation.navigate('FullScreenQr', params)}
          />
          <ShareTile
            icon="image-outline"
            label={'Save\nQR image'}
            isBusy={actions.saveImage.isPending}
            onPress={actions.saveImage.run}
          />
          <ShareTile
            icon="document-text-outline"
            label={'Download\nflyer PDF'}
            onPress={() => navigation.navigate('Flyer', params)}
          />
        </View>
        <ActivityCard
          quizId={quiz.id}
          onPress={() => navigation.navigate('Results', params, { pop: true })}
        />
      </ScrollView>
      <ScreenFooter>
        <Button
          label="Share via device"
          icon="share-outline"
          isBusy={actions.shareLink.isPending}
          onPress={actions.shareLink.run}
          style={layout.grow}
        />
      </ScreenFooter>
      <QrImage ref={imageRef} quiz={quiz} />
      {isMenuOpen && <ShareMenu quiz={quiz} actions={actions} onClose={() => setIsMenuOpen(false)} />}
      {actions.isPhotoAccessDenied && (
        <PermissionDialog
          title="Allow saving to Photos"
          message="Quizfern needs permission to add the QR image to your photos. It cannot see your other photos."
          onClose={actions.dismissDenial}
        >
          <Button
            label="Share the image instead"
            variant="tonal"
            isBusy={actions.shareImage.isPending}
            onPress={actions.shareImage.run}
          />
          <FieldError message={actions.shareImage.errorMessage} />
        </PermissionDialog>
      )}
    </>
  );
}

function ShareTile({
  icon,
  label,
  isBusy,
  onPress,
}: {
  icon: IconName;
  label: string;
  isBusy?: boolean;
  onPress(): void;
}) {
  return (
    <TouchableCard label={label.replace('\n', ' ')} aria-busy={isBusy} onPress={onPress} style={styles.tile}>
      {isBusy ? <ActivityIndicator style={styles.spinner} /> : <IconTile icon={icon} />}
      <Text variant="label" maxFontSizeMultiplier={1.3} style={layout.centeredText}>
        {label}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: HEADER_OVERLAP + 10 },
  title: { flex: 1, marginLeft: 4 },
  viewport: { marginTop: -HEADER_OVERLAP },
  content: { gap: 10, paddingTop: 0 },
  tiles: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1, alignItems: 'center', gap: 4, paddingHorizontal: 4, paddingVertical: 10 },
  spinner: { height: 36 },
});
