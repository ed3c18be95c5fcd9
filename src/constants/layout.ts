import { sizes } from '@core/tokens';
import { StyleSheet } from 'react-native';

const column = {
  width: '100%',
  maxWidth: sizes.column,
  alignSelf: 'center',
  paddingHorizontal: sizes.screenMargin,
} as const;

/** The arrangements that many components share. */
export const layout = StyleSheet.create({
  /** The screen's width on a phone, and a centered column on a tablet. */
  column,
  /** The content container of a scroll view or a list. */
  content: { ...column, flexGrow: 1, gap: 12, paddingVertical: 12 },
  /** The content container of a list whose rows are ListCells, which touch. */
  cellContent: { ...column, flexGrow: 1, paddingVertical: 12 },
  cellHeader: { gap: 12, marginBottom: 12 },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  spacedRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  stack: { gap: 8 },
  centeredText: { textAlign: 'center' },
  disabled: { opacity: 0.45 },
});
