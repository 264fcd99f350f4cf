import { Card, ExpandableList } from '../ui';
import { CurrencyRecordRow } from './CurrencyRecordRow';

export function LandingList({ entries, showsClass }) {
  return (
    <ExpandableList items={entries}>
      {(visibleEntries) => (
        <Card isList>
          {visibleEntries.map((entry) => (
            <CurrencyRecordRow key={entry.id} record={entry} showsClass={showsClass} />
          ))}
        </Card>
      )}
    </ExpandableList>
  );
}
