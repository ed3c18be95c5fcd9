import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ToggleChip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { Overlay } from '@/components/common/Overlay';
import { Stepper } from '@/components/common/Stepper';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';
import { createTypedInteger } from '@/utils/fieldSchemas';
import { TIME_LIMIT_RANGE } from '@/utils/quizForm';

const PRESET_MINUTES = ['5', '10', '15', '30', '45', '60'];
const minutesSchema = createTypedInteger(TIME_LIMIT_RANGE);

interface Props {
  value: number | null;
  onChange(minutes: number | null): void;
  onClose(): void;
}

export function TimeLimitSheet({ value, onChange, onClose }: Props) {
  const [text, setText] = useState(String(value ?? 15));
  const { data: minutes = null, error } = minutesSchema.safeParse(text);

  function applyLimit(limit: number | null): void {
    onChange(limit);
    onClose();
  }

  return (
    <Overlay variant="sheet" title="Time limit" onClose={onClose}>
      <Text color="textSecondary">Each timer starts at Start. At zero, the answers are submitted.</Text>
      <View style={layout.wrappingRow}>
        {PRESET_MINUTES.map((preset) => (
          <ToggleChip
            key={preset}
            label={`${preset} min`}
            isSelected={preset === text}
            onPress={() => setText(preset)}
          />
        ))}
      </View>
      <Field label="Minutes" errorMessage={error?.issues[0].message}>
        <Stepper
          label="Minutes"
          range={TIME_LIMIT_RANGE}
          value={text}
          onChange={setText}
          hasError={minutes === null}
        />
      </Field>
      <Button label="Set time limit" isDisabled={minutes === null} onPress={() => applyLimit(minutes)} />
      <Button label="No time limit" variant="outlined" onPress={() => applyLimit(null)} />
    </Overlay>
  );
}
