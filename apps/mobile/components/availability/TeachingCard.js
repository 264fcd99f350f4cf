import { isStaff } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { formatWorkingHours } from '../../lib/text/availabilityText';
import { Card, Icon, ListRow, MenuRow } from '../ui';
import { TeachingTypesSheet } from './TeachingTypesSheet';

/** When an instructor works and in which types they teach. The types are a qualification, which staff set. */
export function TeachingCard({ instructor }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const [isEditingTypes, setIsEditingTypes] = useState(false);
  const { id: memberId, workingHours, teachingTypes } = instructor;
  const typeRowProps = {
    title: 'Teaches in',
    detail: teachingTypes ? teachingTypes.join(', ') || 'Ground lessons only' : 'Every type',
  };

  return (
    <>
      <Card isList>
        <MenuRow
          icon="clock-outline"
          title="Working hours"
          detail={workingHours ? formatWorkingHours(workingHours) : 'Not set, so any time can be booked'}
          onPress={() => navigation.navigate('WorkingHours', { memberId })}
        />
        {isStaff(member) ? (
          <MenuRow icon="airplane" {...typeRowProps} onPress={() => setIsEditingTypes(true)} />
        ) : (
          <ListRow leading={<Icon name="airplane" color="primary" />} {...typeRowProps} />
        )}
      </Card>
      {isEditingTypes && <TeachingTypesSheet instructor={instructor} onClose={() => setIsEditingTypes(false)} />}
    </>
  );
}
