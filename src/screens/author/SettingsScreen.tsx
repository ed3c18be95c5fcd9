import Constants from 'expo-constants';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/author/OfflineBanner';
import { DeleteAccountDialog } from '@/components/author/settings/DeleteAccountDialog';
import { ProfileSheet } from '@/components/author/settings/ProfileSheet';
import { SignOutDialog } from '@/components/author/settings/SignOutDialog';
import { Brand } from '@/components/common/Brand';
import { Card } from '@/components/common/Card';
import { Avatar } from '@/components/common/IconTile';
import { ListGroup, ListRow } from '@/components/common/List';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';
import { useAuthor } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';

export function SettingsScreen() {
  const author = useAuthor();
  const isOffline = !useIsOnline();
  const [overlay, setOverlay] = useState<'name' | 'organization' | 'signOut' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <OfflineBanner restriction="Connect to edit your profile or delete your account." />
      <ScrollContent>
        <Card style={[layout.row, styles.identity]}>
          <Avatar name={author.name || (author.email ?? '')} size={56} />
          <View style={layout.fill}>
            <Text variant="heading" numberOfLines={2}>
              {author.name || 'Your account'}
            </Text>
            <Text color="textSecondary">{author.email ?? 'Signed in with Google or Apple'}</Text>
          </View>
        </Card>
        <Text role="heading" variant="label" color="textSecondary">
          Profile
        </Text>
        <ListGroup>
          <ListRow
            icon="person-outline"
            label="Name"
            value={author.name || 'Add'}
            isDisabled={isOffline}
            onPress={() => setOverlay('name')}
          />
          <ListRow
            icon="school-outline"
            label="Organization"
            value={author.organization ?? 'Add'}
            isDisabled={isOffline}
            onPress={() => setOverlay('organization')}
          />
        </ListGroup>
        <Text role="heading" variant="label" color="textSecondary">
          Account
        </Text>
        <ListGroup>
          <ListRow icon="log-out-outline" label="Sign out" onPress={() => setOverlay('signOut')} />
          <ListRow
            icon="trash-outline"
            label="Delete account"
            color="error"
            isDisabled={isOffline}
            onPress={() => setOverlay('delete')}
          />
        </ListGroup>
        <View style={styles.about}>
          <Brand />
          <Text variant="caption" color="textMuted">
            Version {Constants.expoConfig?.version}
          </Text>
        </View>
      </ScrollContent>
      {(overlay === 'name' || overlay === 'organization') && (
        <ProfileSheet author={author} focusedField={overlay} onClose={closeOverlay} />
      )}
      {overlay === 'signOut' && <SignOutDialog onClose={closeOverlay} />}
      {overlay === 'delete' && <DeleteAccountDialog onClose={closeOverlay} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { gap: 12, padding: 16 },
  about: { alignItems: 'center', gap: 6, marginTop: 20 },
});
