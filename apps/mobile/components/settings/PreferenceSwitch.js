import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { savePreferences } from '../../lib/api/notifications';
import { describeError } from '../../lib/text/errorMessages';
import { SwitchRow } from '../ui';

/** Saves one preference as soon as it is switched. */
export function PreferenceSwitch({ name, ...rowProps }) {
  const { member } = useSession();
  const submission = useSubmit(savePreferences);
  // A write whose reply was lost shows in the live value.
  const isUnsaved = submission.error && submission.input.changes[name] !== rowProps.value;
  const errorProps = isUnsaved && { detail: `Not saved. ${describeError(submission.error).detail}` };
  return (
    <SwitchRow
      requiresConnection
      onChange={(isOn) => submission.submit({ memberId: member.id, changes: { [name]: isOn } })}
      {...rowProps}
      {...errorProps}
    />
  );
}
