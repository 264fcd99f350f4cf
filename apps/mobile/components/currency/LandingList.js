import { Card, ExpandableList } from '../ui';
import { CurrencyRecordRow } from './CurrencyRecordRow';

export function LandingCard({ entries, showsClass }) {
  return (
    <Card isList>
      {entries.map((entry) => (
        <CurrencyRecordRow key={entry.id} record={entry} showsClass={showsClass} />
      ))}
    </Card>
  );
}

export function LandingList({ entries, showsClass }) {
  return (
    <ExpandableList items={entries}>
      {(visibleEntries) => <LandingCard entries={visibleEntries} showsClass={showsClass} />}
    </ExpandableList>
  );
}
