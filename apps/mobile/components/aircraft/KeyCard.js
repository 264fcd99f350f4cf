import { Card, IconTile, ListRow } from '../ui';

/** Key instructions, with their first line as the title. */
export function KeyCard({ text, ...rowProps }) {
  const [title, ...otherLines] = text.split('\n');

  return (
    <Card isList>
      <ListRow
        leading={<IconTile icon="key-variant" tone="warning" />}
        title={title}
        detail={otherLines.join('\n').trim()}
        {...rowProps}
      />
    </Card>
  );
}
