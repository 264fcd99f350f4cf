import { signInFormSchema } from '@ramplight/domain/schemas';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandHero } from '../../components/auth/BrandHero';
import { EmailField, PasswordField } from '../../components/form';
import { Button, ErrorNotice, Hint, RequestButton, SubmitButton, TextButton } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSubmit } from '../../hooks/useSubmit';
import { openPrivacyPolicy, signInWithPassword } from '../../lib/api/auth';
import { SCREEN_PADDING } from '../../theme/tokens';

// Keeps the Sign in button visible below the focused password field.
const KEYBOARD_BOTTOM_OFFSET = 130;

export function SignInScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const form = useSchemaForm(signInFormSchema, { email: '', password: '' });
  const submission = useSubmit(signInWithPassword);
  const handleSubmit = form.handleSubmit(submission.submit);
  const openRequestLink = (kind) => navigation.navigate('RequestLink', { kind, email: form.getValues('email') });

  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_BOTTOM_OFFSET} keyboardShouldPersistTaps="handled" bounces={false}>
      {isFocused && <StatusBar style="light" />}
      <BrandHero />
      <View style={[styles.form, { paddingBottom: insets.bottom + 24 }]}>
        <EmailField form={form} autoComplete="username" nextName="password" />
        <PasswordField form={form} onSubmit={handleSubmit} />
        <TextButton
          label="Forgot password?"
          onPress={() => openRequestLink('passwordReset')}
          style={styles.forgotPassword}
        />
        <ErrorNotice error={submission.error} />
        <SubmitButton submission={submission} label="Sign in" onPress={handleSubmit} />
        <Button
          variant="outlined"
          icon="email-fast-outline"
          label="E-mail me a sign-in link"
          onPress={() => openRequestLink('signIn')}
        />
        <Hint isCentered style={styles.hint}>
          New here? Open the invite from your flight school.
        </Hint>
        <RequestButton label="Privacy policy" request={openPrivacyPolicy} style={styles.policy} />
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  form: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 24,
  },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -10 },
  hint: { paddingTop: 10 },
  policy: { alignSelf: 'center', marginTop: -10 },
});
