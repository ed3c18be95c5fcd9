import { ScrollView, type ScrollViewProps } from 'react-native';

import { layout } from '@/constants/layout';
import { useBottomPadding } from '@/hooks/useBottomPadding';

/** The scrolling column of a screen that has no form. */
export function ScrollContent(props: ScrollViewProps) {
  const paddingBottom = useBottomPadding();
  return <ScrollView {...props} contentContainerStyle={[layout.content, { paddingBottom }]} />;
}
