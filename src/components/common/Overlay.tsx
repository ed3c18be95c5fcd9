import { radii, sizes } from '@core/tokens';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** A sheet sits at the bottom edge and has a close button. A dialog is centered. */
  variant: 'sheet' | 'dialog';
  title: string;
  /** Focus a field here. On Android, autoFocus comes before the modal can show a keyboard. */
  onShow?(): void;
  onClose(): void;
  children: ReactNode;
}

/**
 * A modal panel, shown for as long as it is mounted. iOS cannot present one modal while another is being
 * dismissed, so a flow with several steps changes the content of one Overlay.
 */
export function Overlay({ variant, title, onShow, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isSheet = variant === 'sheet';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, isSheet && styles.sheetBackdrop, { paddingTop: insets.top + 12 }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View onAccessibilityEscape={onClose} style={[styles.panel, styles[variant]]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, isSheet && { paddingBottom: insets.bottom + 16 }]}
          >
            <View style={layout.row}>
              <Text role="heading" variant="title" numberOfLines={3} style={layout.fill}>
                {title}
              </Text>
              {isSheet && <IconButton icon="close" label="Dismiss" onPress={onClose} />}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.backdrop },
  sheetBackdrop: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, overflow: 'hidden', borderRadius: radii.sheet, backgroundColor: colors.surface },
  sheet: { width: '100%', maxWidth: sizes.column, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  dialog: { width: '90%', maxWidth: 420, marginBottom: 12, padding: 4 },
  content: { gap: 12, padding: 16 },
}));
