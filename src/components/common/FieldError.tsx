import { use, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ErrorViewsContext } from './FormScrollView';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string | null | undefined }) {
  return message ? <ErrorMessage message={message} /> : null;
}

function ErrorMessage({ message }: { message: string }) {
  const errorViews = use(ErrorViewsContext);
  const ref = useRef<View>(null);
  useAnnouncement(message);

  useLayoutEffect(() => {
    const view = ref.current;
    if (!view) return undefined;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews]);

  return (
    <View ref={ref} accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="label" color="error" style={layout.shrink}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
