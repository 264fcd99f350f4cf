import { isStaff } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useSession } from './useSession';

/** Returns the function that takes staff to the affected bookings after a squawk that grounds its aircraft. */
export function useOfferReplacements() {
  const navigation = useNavigation();
  const { member } = useSession();
  return ({ aircraftId, isGrounding }) => {
    if (isGrounding && isStaff(member)) {
      navigation.navigate('ReplaceResource', { aircraftId });
    }
  };
}
