import { isAdmin } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { Button, EmptyState } from '../ui';

export function NoAircraftState() {
  const navigation = useNavigation();
  const { member } = useSession();
  return (
    <EmptyState
      icon="warehouse"
      title="Your operator hasn't added aircraft yet."
      detail={
        isAdmin(member)
          ? 'Add your first one, and pilots can book it at once.'
          : 'They appear here as soon as they are ready to book.'
      }
    >
      {isAdmin(member) && (
        <Button
          requiresConnection
          icon="plus"
          label="Add aircraft"
          onPress={() => navigation.navigate('EditAircraft')}
        />
      )}
    </EmptyState>
  );
}
