import { formatInterval } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { formatCount, joinParts } from '../../lib/text/commonText';
import { describeKnownConflict } from '../../lib/text/errorMessages';
import { Button, Card, Icon, ListRow, Notice, Screen } from '../ui';

export function ReplacementResults({ title, outcomes, remainingCount, onReview, onDone }) {
  const { timeZone } = useSession();
  const movedCount = outcomes.filter(({ error }) => !error).length;

  return (
    <Screen title={title} footer={<Button label="Done" onPress={onDone} />}>
      <Notice
        tone={movedCount === outcomes.length ? 'success' : 'warning'}
        title={`${formatCount(movedCount, 'booking')} moved`}
        detail="Everyone on them has been told."
      />
      {remainingCount > 0 && (
        <Button
          variant="outlined"
          label={`Review the other ${formatCount(remainingCount, 'booking')}`}
          onPress={onReview}
        />
      )}
      <Card isList>
        {outcomes.map(({ booking, pilotName, replacementName, error }) => (
          <ListRow
            key={booking.id}
            leading={<Icon name={error ? 'close-circle' : 'check-circle'} color={error ? 'error' : 'success'} />}
            title={joinParts(pilotName, error ? describeKnownConflict(error, pilotName).title : replacementName)}
            detail={formatInterval(booking, timeZone)}
          />
        ))}
      </Card>
    </Screen>
  );
}
