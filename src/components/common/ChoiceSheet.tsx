import { type ReactNode, useState } from 'react';

import type { Choice } from '@/constants/labels';

import { Chip } from './Chip';
import { ListGroup, RadioRow } from './List';
import { Overlay } from './Overlay';

interface Props<Value> {
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceSheet<Value>({
  title,
  choices,
  value,
  onChange,
  onClose,
  children,
}: Props<Value> & { onClose(): void; children?: ReactNode }) {
  function selectChoice(choice: Choice<Value>): void {
    onChange(choice.value);
    onClose();
  }

  return (
    <Overlay variant="sheet" title={title} onClose={onClose}>
      {children}
      <ListGroup>
        {choices.map((choice) => (
          <RadioRow
            key={choice.label}
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </ListGroup>
    </Overlay>
  );
}

/** A chip that shows the current order and opens a sheet of the others. */
export function SortChip<Value>(props: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const text = props.choices.find((choice) => choice.value === props.value)?.label ?? '';
  return (
    <>
      <Chip
        label={`${props.title}, ${text}`}
        text={text}
        icon="swap-vertical"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
