import {
  canEnterCurrencyItem,
  CURRENCY_KIND_LABELS,
  listCustomStatuses,
  listDocumentStatuses,
  listLandingStatuses,
} from '@ramplight/domain';
import { uniqBy } from 'es-toolkit';
import { useCurrencyFacts } from '../../hooks/useCurrencyFacts';
import { useSession } from '../../hooks/useSession';
import { CURRENCY_ICONS } from '../../lib/text/currencyText';
import { Card, MenuRow, Sheet } from '../ui';

/** Offers the kinds of item that the user may add for `profile`. */
export function ItemKindSheet({ profile, onSelect, onClose }) {
  const { member, definitionsById } = useSession();
  const input = { ...useCurrencyFacts(), profile };
  const landingRequirements = uniqBy(listLandingStatuses(input), ({ kind }) => kind).map((status) => ({
    ...status,
    label: CURRENCY_KIND_LABELS[status.kind],
  }));
  const requirements = [...listDocumentStatuses(input), ...landingRequirements, ...listCustomStatuses(input)].filter(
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
