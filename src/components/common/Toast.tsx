import { shadows } from '@core/tokens';
import type { ComponentProps } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';

import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

const VISIBILITY_TIMES_MS = { success: 2500, error: 8000 };

function showToast(type: keyof typeof VISIBILITY_TIMES_MS, message: string, onRetry?: () => void): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type, text1: message, props: { onRetry }, visibilityTime: VISIBILITY_TIMES_MS[type] });
}

export function showSuccessToast(message: string): void {
  showToast('success', message);
}

export function showErrorToast(message: string, onRetry?: () => void): void {
  showToast('error', message, onRetry);
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({ type, text1, isVisible, props: { onRetry } }: ToastConfigParams<{ onRetry?(): void }>) {
  const styles = useStyles();
  const isError = type === 'error';
  return (
    <View aria-hidden={!isVisible} style={[layout.column, styles.frame]}>
      <Card style={[layout.row, styles.card]}>
        <IconTile icon={isError ? 'alert' : 'checkmark'} tone={isError ? 'error' : 'primary'} size={32} />
        <Text variant="label" style={layout.fill}>
          {text1}
        </Text>
        {onRetry && (
          <Button
            label="Retry"
            variant="tonal"
            isCompact
            onPress={() => {
              hideToast();
              onRetry();
            }}
          />
        )}
      </Card>
    </View>
  );
}

function renderToast(params: ComponentProps<typeof ToastCard>) {
  return <ToastCard {...params} />;
}

/** Toasts appear at the top, where neither the keyboard nor a screen's main button is. */
export function ToastHost() {
  return (
    <Toast config={{ success: renderToast, error: renderToast }} topOffset={useSafeAreaInsets().top + 4} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { pointerEvents: 'box-none' },
  card: { minHeight: 56, paddingVertical: 8, borderColor: colors.inputBorder, boxShadow: shadows.raised },
}));
