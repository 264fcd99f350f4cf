import { isInstructor } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useSession } from './useSession';

/** Returns the function that opens the week view for a student. An instructor finds a time with themself. */
export function useFindTime() {
  const navigation = useNavigation();
  const { member } = useSession();

  return (memberId) => {
    const isTeaching = isInstructor(member) && memberId !== member.id;
    navigation.navigate('ChooseTime', {
      search: { memberId, period: 'week', ...(isTeaching && { instructorId: member.id }) },
    });
  };
}
