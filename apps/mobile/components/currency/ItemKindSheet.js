import { canEnterCurrencyItem, listGeneralStatuses } from '@ramplight/domain';
import { useSession, useToday } from '../../hooks/useSession';
import { CURRENCY_ICONS } from '../../lib/text/currencyText';
import { Card, MenuRow, Sheet } from '../ui';

/** Offers the kinds of item that the user may add for `profile`. */
export function ItemKindSheet({ profile, onSelect, onClose }) {
  const { member, currencyDefinitions, definitionsById } = useSession();
  const requirements = listGeneralStatuses({ profile, currencyDefinitions, today: useToday() }).filter(
    ({ definitionId }) => canEnterCurrencyItem(member, { memberId: profile.id }, definitionsById.get(definitionId)),
  );

  return (
    <Sheet title="Add an item" onClose={onClose}>
      <Card isList>
        {requirements.map((requirement) => (
          <MenuRow
            key={requirement.key}
            icon={CURRENCY_ICONS[requirement.kind]}
            title={requirement.label}
            onPress={() => onSelect(requirement)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
