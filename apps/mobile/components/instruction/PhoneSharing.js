import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { setPhoneSharing } from '../../lib/api/instruction';
import { describeError } from '../../lib/text/errorMessages';
import { InlineActions, Notice, RequestButton, SwitchRow } from '../ui';

/** A row for a Card with `isList`. */
export function PhoneSharingSwitch() {
  const { member } = useSession();
  const submission = useSubmit(setPhoneSharing);
  const isUnsaved = submission.error && submission.input.sharesPhone !== Boolean(member.sharesPhone);

  return (
    <SwitchRow
      requiresConnection
      label="Share my phone number"
      detail={
        isUnsaved ? `Not saved. ${describeError(submission.error).detail}` : 'With the instructors who teach you.'
      }
      disabledReason={member.phone || member.sharesPhone ? null : 'The front desk has no number for you.'}
      value={Boolean(member.sharesPhone)}
      onChange={(sharesPhone) => submission.submit({ sharesPhone })}
    />
  );
}

/** Asks a member with a lesson ahead, once, whether their instructors may call them. */
export function PhoneSharingPrompt({ bookings }) {
  const { member } = useSession();
  const hasLesson = bookings.some(({ memberId, instructorId }) => memberId === member.id && instructorId);

  if (!hasLesson || !member.phone || member.sharesPhone !== null) {
    return null;
  }

  return (
    <Notice
      tone="primary"
      icon="phone-outline"
      title="May your instructors call you?"
      detail={`They would see ${member.phone}. You can change this under More, My record.`}
    >
      <InlineActions>
        <RequestButton
          label="Share my number"
          request={setPhoneSharing}
          input={{ sharesPhone: true }}
          successMessage="Number shared"
        />
        <RequestButton label="No thanks" request={setPhoneSharing} input={{ sharesPhone: false }} />
      </InlineActions>
    </Notice>
  );
}
