import { SignOutButton } from '../../components/auth/SignOutButton';
import { PendingContent, Screen } from '../../components/ui';
import { useIsOffline } from '../../hooks/useServices';

/** Shown while the data that every other screen needs is loading, or cannot be loaded. */
export function StartupScreen({ source }) {
  const isOffline = useIsOffline();
  return (
    <Screen>
      <PendingContent source={source} shape="hero" />
      {(source.error || isOffline) && <SignOutButton />}
    </Screen>
  );
}
