import { useClient } from '../../hooks/useClient';
import { signOut } from '../../lib/api/auth';
import { Button } from '../ui';

export function SignOutButton({ variant = 'outlined' }) {
  const client = useClient();
  return <Button variant={variant} icon="logout" label="Sign out" onPress={() => signOut(client)} />;
}
