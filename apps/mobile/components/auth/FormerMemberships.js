import { DeletionRow } from '../settings/DeletionRow';
import { Card, Section } from '../ui';

/** Lets a user ask for deletion where they are no longer active. */
export function FormerMemberships({ memberships }) {
  return (
    memberships.length > 0 && (
      <Section title="Where you are no longer active">
        <Card isList>
          {memberships.map(({ id, organizationName, memberId }) => (
            <DeletionRow key={id} orgId={id} organizationName={organizationName} memberId={memberId} />
          ))}
        </Card>
      </Section>
    )
  );
}
