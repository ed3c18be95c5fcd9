import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { Input } from '@/components/common/Input';
import { layout } from '@/constants/layout';
import type { QuestionFormHandle } from '@/hooks/useQuestionForm';
import { toggleItem } from '@/utils/arrays';
import { suggestTags } from '@/utils/bankSearch';
import { addTags, MAX_TAG_COUNT } from '@/utils/questionForm';

export function TagsField({
  form: { control },
  knownTags,
}: {
  form: QuestionFormHandle;
  knownTags: string[];
}) {
  const {
    field: { value: tags, onChange: setTags },
    formState: { errors },
  } = useController({ control, name: 'tags' });
  const { value: pendingTag, onChange: setPendingTag } = useController({ control, name: 'pendingTag' }).field;
  const suggestions = tags.length < MAX_TAG_COUNT ? suggestTags(knownTags, tags, pendingTag) : [];
  // The error is either about the list or about one of its tags.
  const errorMessage = errors.tags?.message ?? errors.tags?.find?.(Boolean)?.message;

  function commitTags(text: string): void {
    setPendingTag('');
    setTags(addTags(tags, text));
  }

  return (
    <Field label="Tags" hint={`${tags.length} / ${MAX_TAG_COUNT}`} errorMessage={errorMessage}>
      <Input
        label="Add a tag"
        placeholder="Add a tag"
        icon="pricetag-outline"
        autoCapitalize="none"
        submitBehavior="submit"
        value={pendingTag}
        onChangeText={(text) => (text.includes(',') ? commitTags(text) : setPendingTag(text))}
        onSubmitEditing={() => commitTags(pendingTag)}
        hasError={Boolean(errorMessage)}
      />
      <View style={layout.wrappingRow}>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={`Remove tag ${tag}`}
            text={tag}
            icon="close"
            isHighlighted
            onPress={() => setTags(toggleItem(tags, tag))}
          />
        ))}
        {suggestions.map((tag) => (
          <Chip key={tag} label={`Add tag ${tag}`} text={tag} icon="add" onPress={() => commitTags(tag)} />
        ))}
      </View>
    </Field>
  );
}
