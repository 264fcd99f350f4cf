import { Card, IconTile, InlineActions, ListRow } from '../ui';

/** `children` are the card's text buttons. */
export function AttentionCard({ icon, tone, title, detail, children }) {
  return (
    <Card isList>
      <ListRow leading={<IconTile icon={icon} tone={tone} />} title={title} detail={detail}>
        <InlineActions>{children}</InlineActions>
      </ListRow>
    </Card>
  );
}
