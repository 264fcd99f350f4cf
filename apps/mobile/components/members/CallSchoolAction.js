import { isStaff } from '@ramplight/domain';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useSession } from '../../hooks/useSession';
import { InlineActions, TextButton } from '../ui';

/** The text button of a Notice that calls the school, if it has a phone number. */
export function CallSchoolAction({ color }) {
  const { organization, member } = useSession();
  const callPhone = useCallPhone();

  if (!organization.phone || isStaff(member)) {
    return null;
  }

  return (
    <InlineActions>
      <TextButton color={color} label={`Call ${organization.phone}`} onPress={() => callPhone(organization.phone)} />
    </InlineActions>
  );
}
