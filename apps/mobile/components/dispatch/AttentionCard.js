import { TONES } from '../../theme/tokens';
import { Card, Icon, InlineActions, ListRow } from '../ui';

/** `children` are the card's text buttons. */
export function AttentionCard({ icon, tone, title, detail, children }) {
  return (
    <Card isList>
      <ListRow leading={<Icon name={icon} color={TONES[tone].foreground} />} title={title} detail={detail}>
        <InlineActions>{children}</InlineActions>
      </ListRow>
    </Card>
  );
}
