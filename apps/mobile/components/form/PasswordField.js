import { LIMITS } from '@ramplight/domain';
import { useState } from 'react';
import { IconButton } from '../ui';
import { TextField } from './TextField';

export function PasswordField({ isNew = false, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      isPlain
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? 'Hide characters' : 'Show characters'}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      name="password"
      label="Password"
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew ? `At least ${LIMITS.minPasswordLength} characters.` : undefined}
      trailing={toggle}
      {...fieldProps}
    />
  );
}
