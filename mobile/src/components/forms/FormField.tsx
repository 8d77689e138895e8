import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { failureMessage, useText } from '../../i18n';
import { Field, Input, type InputProps } from '../ui';

interface Props<Values extends FieldValues> extends InputProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A text field of a form whose zod schema words its refusals as error codes. */
export function FormField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { control, name, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const text = useText();
  const error = fieldState.error && failureMessage({ code: fieldState.error.message }, text);
  return (
    <Field label={input.label} error={error}>
      <Input
        {...input}
        ref={ref}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={!!error}
      />
    </Field>
  );
}
