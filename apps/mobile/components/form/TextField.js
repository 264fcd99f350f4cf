import { useController } from 'react-hook-form';
import { InputField } from './InputField';

/** Every field takes the `form` from useSchemaForm, its `name` in that form, and a `label`. */
export function TextField({ form, name, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <InputField
      ref={ref}
      form={form}
      value={value ?? ''}
      error={fieldState.error}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}
