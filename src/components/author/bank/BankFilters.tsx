import { sizes } from '@core/tokens';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ToggleChip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Input, LITERAL_TEXT_PROPS } from '@/components/common/Input';
import { DIFFICULTY_LABELS, listChoices, QUESTION_TYPE_LABELS } from '@/constants/labels';
import { layout } from '@/constants/layout';
import type { BankFilter } from '@/utils/bankSearch';

export function BankFilters({
  filter,
  onChange,
}: {
  filter: BankFilter;
  onChange(filter: BankFilter): void;
}) {
  return (
    <View style={[layout.column, styles.filters]}>
      <Input
        {...LITERAL_TEXT_PROPS}
        label="Search questions and tags"
        placeholder="Search questions and tags"
        icon="search"
        enterKeyHint="search"
        value={filter.text}
        onChangeText={(text) => onChange({ ...filter, text })}
        trailing={
          filter.text !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear search"
              onPress={() => onChange({ ...filter, text: '' })}
            />
          )
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.viewport}
        contentContainerStyle={styles.chips}
      >
        {listChoices(DIFFICULTY_LABELS).map(({ value, label }) => (
          <ToggleChip
            key={value}
            label={label}
            isSelected={filter.difficulty === value}
            onPress={() => onChange({ ...filter, difficulty: filter.difficulty === value ? null : value })}
          />
        ))}
        {listChoices(QUESTION_TYPE_LABELS).map(({ value, label }) => (
          <ToggleChip
            key={value}
            label={label}
            isSelected={filter.type === value}
            onPress={() => onChange({ ...filter, type: filter.type === value ? null : value })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: 12 },
  viewport: { marginHorizontal: -sizes.screenMargin },
  chips: { gap: 8, paddingHorizontal: sizes.screenMargin, paddingVertical: 10 },
});
