import {
  canFly,
  formatDecimal,
  getDefaultInstructorTime,
  getHobbsTime,
  isBillable,
  isInstructor,
  isStaff,
  LESSON_DEFAULTS,
  mayIncludeNight,
} from '@ramplight/domain';
import { checkInFormSchema } from '@ramplight/domain/schemas';
import { useFlightReadiness } from '../../hooks/useFlightReadiness';
import { useOfferReplacements } from '../../hooks/useOfferReplacements';
import { useReadingsForm } from '../../hooks/useReadingsForm';
import { useNow, useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { getBookingReference } from '../../lib/api/bookings';
import { checkInBooking } from '../../lib/api/dispatch';
import { formatHours, joinParts } from '../../lib/text/commonText';
import { SquawkFields } from '../aircraft/SquawkFields';
import { FormSheet } from '../form';
import { LessonNotesFields } from '../instruction/LessonNotesFields';
import { SaveTypedNotesButton } from '../instruction/SaveTypedNotesButton';
import { Card, Notice, SwitchRow } from '../ui';
import { AccountNoNotice } from './AccountNoNotice';
import { ReadingsFields } from './ReadingsFields';

function describeCharge(flight) {
  const parts = [
    flight.aircraftId && `${formatHours(getHobbsTime(flight))} flight`,
    flight.instructorTime > 0 && `${formatHours(flight.instructorTime)} instruction`,
  ];
  return parts.filter(Boolean).join(' and ') || 'Nothing to charge';
}

function describeAccount(pilot, member) {
  if (member?.billingAccountNo) {
    return `account ${member.billingAccountNo}`;
  }
  return pilot?.hasAccountNo ? "the pilot's account" : 'the guest account';
}

export function CheckInSheet({ booking, change, onClose }) {
  const { organization, member, aircraftById } = useSession();
  const { pilot, pilotMember } = useFlightReadiness(booking);
  const now = useNow();
  const offerReplacements = useOfferReplacements();
  const aircraft = aircraftById.get(booking.aircraftId);
  const canWriteNotes = booking.instructorId === member.id && isInstructor(member);
  const { form, flight, buildInput, disabledReason } = useReadingsForm(checkInFormSchema, booking, {
    hobbsIn: null,
    tachIn: null,
    fuelGal: null,
    instructorTime: aircraft ? null : getDefaultInstructorTime(booking),
    dayLandingCount: canFly(aircraft) ? 1 : 0,
    nightLandingCount: 0,
    squawk: null,
    notes: canWriteNotes ? LESSON_DEFAULTS : null,
  });
  const submission = useSubmit(checkInBooking, {
    successMessage: 'Checked in',
    onSuccess(result, { squawk }) {
      onClose();
      offerReplacements({ ...squawk, aircraftId: booking.aircraftId });
    },
  });
  const hasHobbsTime = !aircraft || (Number.isFinite(flight.hobbsIn) && flight.hobbsIn >= flight.hobbsOut);
  const canBill = pilot && isBillable(pilot, organization);
  const accountText = describeAccount(pilot, booking.memberId === member.id ? member : pilotMember);
  const destination = `Goes to ${accountText}${aircraft ? ` at rate ${aircraft.rateCode}` : ''}`;

  return (
    <FormSheet
      title={`Check in ${aircraft?.registration ?? 'ground lesson'}`}
      subtitle={joinParts(
        pilot?.fullName,
        booking.hobbsOut !== null &&
          `out at Hobbs ${formatDecimal(booking.hobbsOut)}${booking.tachOut === null ? '' : `, tach ${formatDecimal(booking.tachOut)}`}`,
      )}
      form={form}
      submission={submission}
      submitLabel="Check in"
      disabledReason={canBill === false ? 'Account number needed' : disabledReason}
      onSubmit={(values) => submission.submit({ ...getBookingReference(booking), ...buildInput(values) })}
      change={change}
      footer={
        canWriteNotes &&
        !submission.isUnresolved && <SaveTypedNotesButton form={form} bookingId={booking.id} onSaved={onClose} />
      }
      onClose={onClose}
    >
      <ReadingsFields
        form={form}
        flight={flight}
        asksNightLandings={mayIncludeNight({ startAt: booking.startAt, endAt: now }, organization)}
      />
      {canWriteNotes && <LessonNotesFields form={form} namePrefix="notes." />}
      {aircraft && (
        <Card isList>
          <SwitchRow
            label="Report a squawk"
            value={Boolean(flight.squawk)}
            onChange={(isOn) =>
              form.setValue('squawk', isOn ? { description: '', isGrounding: false, isUnsafe: false } : null)
            }
          />
        </Card>
      )}
      {flight.squawk && <SquawkFields form={form} namePrefix="squawk." isSelfDispatched={booking.isSelfDispatched} />}
      <AccountNoNotice pilot={pilot} />
      {hasHobbsTime && canBill && (
        <Notice
          tone="primary"
          icon="receipt-text-outline"
          title={describeCharge(flight)}
          detail={
            organization.billingLinkEnabled
              ? destination
              : isStaff(member) && "The billing link is off, so it isn't sent"
          }
        />
      )}
    </FormSheet>
  );
}
