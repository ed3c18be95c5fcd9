import { countCodePoints } from '@core/text';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { Field } from './Field';
import { Input, type InputProps } from './Input';

interface Props<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shown in a counter. Longer text is an error and is not cut off, so that a paste loses nothing. */
  lengthLimit?: number;
  isOptional?: boolean;
}

/** A labelled text input for one field of a react-hook-form form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  lengthLimit,
  isOptional,
  ...props
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const counter = lengthLimit ? `${countCodePoints(value)} / ${lengthLimit}` : undefined;
  return (
    <Field
      label={props.label}
      hint={isOptional && !value ? 'Optional' : counter}
      errorMessage={error?.message}
    >
      <Input
        {...props}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
      />
    </Field>
  );
}
