import type { GenerationQuota, SourceType } from '@core/api/generated';
import { sizes } from '@core/tokens';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ToggleChip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { FieldError } from '@/components/common/FieldError';
import { FormScrollView } from '@/components/common/FormScrollView';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/List';
import { Notice } from '@/components/common/Notice';
import { ScreenFooter } from '@/components/common/Screen';
import { type Segment, SegmentedTabs } from '@/components/common/SegmentedTabs';
import { Stepper } from '@/components/common/Stepper';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { DIFFICULTY_LABELS, listChoices, QUESTION_TYPE_LABELS } from '@/constants/labels';
import { layout } from '@/constants/layout';
import { fonts } from '@/constants/theme';
import type { GenerationFormHandle } from '@/hooks/useGenerationForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PickedFile } from '@/services/device/types';
import { toggleItem } from '@/utils/arrays';
import { formatDayAndTime } from '@/utils/dates';
import { CARD_COUNT_RANGE } from '@/utils/generationForm';

import { LanguageRow } from './LanguageRow';
import { PdfField } from './PdfField';
import { PhotosField } from './PhotosField';

const SOURCE_SEGMENTS: Segment<SourceType>[] = [
  { value: 'prompt', label: 'Prompt', icon: 'text-outline' },
  { value: 'pdf', label: 'PDF', icon: 'document-outline' },
  { value: 'photo', label: 'Photo', icon: 'camera-outline' },
];

function describeUnavailability(quota: GenerationQuota | undefined): string | null {
  if (quota?.isConfigured === false) return 'AI generation is not set up on this server.';
  if (!quota?.nextAvailableAt) return null;
  return `You have used all ${quota.limit} generations. The next is possible ${formatDayAndTime(quota.nextAvailableAt)}.`;
}

interface Props {
  generationForm: GenerationFormHandle;
  quota: GenerationQuota | undefined;
  refusalMessage: string | null;
  onSourceChange(): void;
  onGenerate(): void;
}

export function GenerationForm({
  generationForm: { form, values },
  quota,
  refusalMessage,
  onSourceChange,
  onGenerate,
}: Props) {
  const isOnline = useIsOnline();
  const { control, setValue } = form;
  const { errors, submitCount, isSubmitted } = useFormState({ control });
  const revalidation = { shouldValidate: isSubmitted };
  const unavailability = describeUnavailability(quota);

  function changeSourceType(sourceType: SourceType): void {
    setValue('sourceType', sourceType);
    onSourceChange();
  }

  function changeFiles(fieldName: 'pdfs' | 'photos', files: PickedFile[]): void {
    setValue(fieldName, files, revalidation);
    onSourceChange();
  }
  return (
    <>
      <FormScrollView errorKey={submitCount}>
        {unavailability && <Notice tone="warning" message={unavailability} />}
        <SegmentedTabs
          label="Source"
          segments={SOURCE_SEGMENTS}
          value={values.sourceType}
          onChange={changeSourceType}
        />
        {values.sourceType === 'prompt' && (
          <TextField
            control={control}
            name="prompt"
            label="What should the questions cover?"
            placeholder="A topic and an age group, or paste a passage"
            multiline
            style={styles.prompt}
          />
        )}
        {values.sourceType === 'pdf' && (
          <PdfField
            files={values.pdfs}
            errorMessage={errors.pdfs?.message}
            onChange={(files) => changeFiles('pdfs', files)}
          />
        )}
        {values.sourceType === 'photo' && (
          <PhotosField
            files={values.photos}
            errorMessage={errors.photos?.message}
            onChange={(files) => changeFiles('photos', files)}
          />
        )}
        <FieldError message={refusalMessage} />
        <ListGroup>
          <View style={[layout.row, styles.countRow]}>
            <Icon name="list-outline" />
            <Text variant="subheading" style={styles.countLabel}>
              Number of questions
            </Text>
            <Stepper
              label="Number of questions"
              range={CARD_COUNT_RANGE}
              value={values.count}
              onChange={(count) => setValue('count', count, revalidation)}
              hasError={Boolean(errors.count)}
            />
          </View>
          <LanguageRow
            language={values.language}
            onChange={(language) => setValue('language', language, revalidation)}
          />
        </ListGroup>
        <FieldError message={errors.count?.message ?? errors.language?.message} />
        <Field label="Question types" errorMessage={errors.questionTypes?.message}>
          <View style={layout.wrappingRow}>
            {listChoices(QUESTION_TYPE_LABELS).map(({ value, label }) => (
              <ToggleChip
                key={value}
                label={label}
                isSelected={values.questionTypes.includes(value)}
                onPress={() =>
                  setValue('questionTypes', toggleItem(values.questionTypes, value), revalidation)
                }
              />
            ))}
          </View>
        </Field>
        <Field label="Difficulty">
          <SegmentedTabs
            label="Difficulty"
            segments={listChoices(DIFFICULTY_LABELS)}
            value={values.difficulty}
            onChange={(difficulty) => setValue('difficulty', difficulty)}
          />
        </Field>
        <Notice tone="ai" icon="sparkles" message="You review every question before it is saved." />
      </FormScrollView>
      <ScreenFooter>
        <Button
          label="Generate"
          icon="sparkles"
          variant="ai"
          isDisabled={!isOnline || unavailability !== null}
          onPress={onGenerate}
          style={layout.grow}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: 124 },
  countRow: { gap: 10, padding: 8, paddingLeft: sizes.cardPadding },
  countLabel: { flex: 1, fontFamily: fonts.medium },
});
