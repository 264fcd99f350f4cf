import { TextField } from './TextField';

export function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
