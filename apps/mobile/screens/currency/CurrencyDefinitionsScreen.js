import { DefinitionSheet } from '../../components/currency/DefinitionSheet';
import { RecentExperienceSection } from '../../components/currency/RecentExperienceSection';
import { Button, CardList, ConfirmSheet, EmptyState, Hint, MenuRow, Screen } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { deleteCurrencyDefinition } from '../../lib/api/currency';
import { joinParts } from '../../lib/text/commonText';
import { CURRENCY_ICONS } from '../../lib/text/currencyText';

function describeDefinition({ validity, validityLength, blocksSolo }) {
  const validityTexts = {
    none: 'No expiry',
    date: 'Expires on a date',
    days: `Lasts ${validityLength} days`,
    months: `Lasts ${validityLength} calendar months`,
  };
  return joinParts(validityTexts[validity], blocksSolo && 'Needed for solo');
}

export function CurrencyDefinitionsScreen() {
  const { currencyDefinitions } = useSession();
  const { openSheet, isOpen, closeSheet, sheetValue: definition } = useSheets();

  return (
    <Screen
      title="Currency items"
      isScrollable={false}
      footer={<Button requiresConnection icon="plus" label="Add an item" onPress={() => openSheet('edit')} />}
    >
      <CardList
        header={
          <Hint>Medicals, flight reviews and landings are always tracked. Add what else you ask of your pilots.</Hint>
        }
        sections={[{ items: currencyDefinitions }]}
        renderRow={(item) => (
          <MenuRow
            icon={CURRENCY_ICONS.custom}
            title={item.label}
            detail={describeDefinition(item)}
            onPress={() => openSheet('edit', item)}
          />
        )}
        footer={<RecentExperienceSection />}
        emptyState={
          <EmptyState
            isCompact
            icon={CURRENCY_ICONS.custom}
            title="No items of your own"
            detail="Renter's insurance and an annual club checkout are common ones."
          />
        }
      />
      {isOpen('edit') && (
        <DefinitionSheet
          definition={definition}
          onDelete={() => openSheet('delete', definition)}
          onClose={closeSheet}
        />
      )}
      {isOpen('delete') && (
        <ConfirmSheet
          title={`Stop tracking ${definition.label}?`}
          message="It disappears from every member's currency, with what they entered for it."
          confirmLabel="Stop tracking"
          isDestructive
          request={deleteCurrencyDefinition}
          input={{ definitionId: definition.id }}
          successMessage="Item removed"
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
