import { CURRENCY_KIND_LABELS, isInstructor, isStaff } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { assignPilot } from '../../lib/bookingDrafts';
import { CURRENCY_ICONS } from '../../lib/text/currencyText';
import { ActionTile, Row } from '../ui';
import { EndorsementSheet } from './EndorsementSheet';

/** What an instructor or staff member can do from another member's currency. */
export function InstructorActions({ profile, onRecord }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const [isEndorsing, setIsEndorsing] = useState(false);

  return (
    <Row>
      <ActionTile
        requiresConnection
        icon="airplane-plus"
        label={isStaff(member) ? 'Book a flight' : 'Book a lesson'}
        onPress={() =>
          navigation.navigate('ChooseTime', { search: assignPilot({ instructorId: null }, profile.id, member) })
        }
      />
      {isInstructor(member) && (
        <ActionTile
          requiresConnection
          icon={CURRENCY_ICONS.endorsement}
          label="Endorse"
          onPress={() => setIsEndorsing(true)}
        />
      )}
      {profile.role !== 'student' && (
        <ActionTile
          requiresConnection
          icon="certificate-outline"
          label="Record review"
          onPress={() => onRecord({ kind: 'flight_review', label: CURRENCY_KIND_LABELS.flight_review })}
        />
      )}
      {isEndorsing && <EndorsementSheet profile={profile} onClose={() => setIsEndorsing(false)} />}
    </Row>
  );
}
