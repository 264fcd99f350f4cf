import { formatDecimal, parseDecimal } from '@ramplight/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { InputField } from './InputField';

// The number pads of iOS have no minus sign.
const SIGNED_KEYBOARD = { keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }) };

/** Holds a number in the form: null while empty, and NaN while the text is not a number. */
export function NumberField({
  form,
  name,
  isInteger = false,
  isSigned = false,
  maxDecimalCount = 2,
  onValueChange,
  ...fieldProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const [typedText, setTypedText] = useState('');
  const formatValue = isInteger || maxDecimalCount > 2 ? String : formatDecimal;
  const parseText = (text) => parseDecimal(text, maxDecimalCount);
  // The typed text, such as "12,", stays for as long as it stands for the form's value.
  const isTypedTextCurrent = Object.is(parseText(typedText), value);
  const formattedText = Number.isFinite(value) ? formatValue(value) : '';

  function handleChangeText(text) {
    setTypedText(text);
    onChange(parseText(text));
    onValueChange?.(parseText(text));
  }

  return (
    <InputField
      ref={ref}
      form={form}
      variant="reading"
      {...(isSigned ? SIGNED_KEYBOARD : { inputMode: isInteger ? 'numeric' : 'decimal' })}
      selectTextOnFocus
      value={isTypedTextCurrent ? typedText : formattedText}
      error={fieldState.error}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}
