import { formatMinute, isAdmin } from '@ramplight/domain';
import { Button, Card, Hint, IconTile, ListRow, Screen, ValueRow } from '../../components/ui';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useSession } from '../../hooks/useSession';
import { formatCount, joinParts } from '../../lib/text/commonText';

export function RulesScreen({ navigation }) {
  const { organization, member } = useSession();
  const callPhone = useCallPhone();
  const {
    name,
    timezone,
    cancelNoticeHours,
    maxBookingHours,
    maxDaysAhead,
    requiresApproval,
    openingMinute,
    closingMinute,
  } = organization;

  return (
    <Screen
      title="Booking rules"
      footer={
        isAdmin(member) && (
          <Button
            requiresConnection
            icon="pencil-outline"
            label="Edit rules"
            onPress={() => navigation.navigate('EditRules')}
          />
        )
      }
    >
      <Card isList>
        <ListRow
          leading={<IconTile icon="warehouse" />}
          title={name}
          detail={`All times are ${timezone.split('/').at(-1).replace(/_/g, ' ')} time`}
        />
        {organization.phone && (
          <ValueRow label="Phone" value={organization.phone} onPress={() => callPhone(organization.phone)} />
        )}
        <ValueRow label="Cancellation notice" value={formatCount(cancelNoticeHours, 'hour')} />
        <ValueRow label="Longest booking" value={formatCount(maxBookingHours, 'hour')} />
        <ValueRow label="Book up to" value={`${formatCount(maxDaysAhead, 'day')} ahead`} />
        <ValueRow
          label="Approval"
          value={
            requiresApproval
              ? joinParts(
                  'By the front desk',
                  organization.approvalAboveHours && `above ${formatCount(organization.approvalAboveHours, 'hour')}`,
                )
              : 'Not needed'
          }
        />
        <ValueRow label="Opening hours" value={`${formatMinute(openingMinute)} – ${formatMinute(closingMinute)}`} />
        {organization.briefingMinutes > 0 && (
          <ValueRow label="Briefing before a lesson" value={`${organization.briefingMinutes} minutes`} />
        )}
        {organization.debriefingMinutes > 0 && (
          <ValueRow label="Briefing after a lesson" value={`${organization.debriefingMinutes} minutes`} />
        )}
        {organization.maxSoloBookings && (
          <ValueRow label="Solo bookings ahead" value={`Up to ${organization.maxSoloBookings}`} />
        )}
        {organization.maxWeekendSoloBookings && (
          <ValueRow label="Weekend solo bookings" value={`Up to ${organization.maxWeekendSoloBookings}`} />
        )}
        {organization.requiresVerification && (
          <ValueRow label="Solo needs" value="A verified medical and flight review" />
        )}
        {organization.recentExperienceRules.map(({ aircraftType, dayCount }) => (
          <ValueRow
            key={aircraftType}
            label={`${aircraftType} solo`}
            value={`Flown within ${formatCount(dayCount, 'day')}`}
          />
        ))}
      </Card>
      <Hint isCentered>Opening hours shape the suggested times. You can book outside them.</Hint>
    </Screen>
  );
}
