import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Input } from '../ui';
import { FieldFrame } from './FieldFrame';

/** A framed input. Its return key moves to the field `nextName`, or calls `onSubmit`. */
export function InputField({ ref, form, label, hint, error, trailing, nextName, onSubmit, onBlur, ...inputProps }) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  const returnKeyProps = nextName
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) }
    : { returnKeyType: onSubmit ? 'go' : 'done', onSubmitEditing: () => onSubmit?.() };

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      isFocused={isFocused}
      trailing={trailing}
      onFocusRequest={() => inputRef.current.focus()}
    >
      <Input
        ref={inputRef}
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...(inputProps.multiline ? { variant: 'body', style: styles.multiline } : returnKeyProps)}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 56, maxHeight: 160, paddingTop: 2, textAlignVertical: 'top' },
});
