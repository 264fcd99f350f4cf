import { listCurrencyStatuses } from '@ramplight/domain';
import { StyleSheet } from 'react-native';
import { useCurrencyFacts } from '../../hooks/useCurrencyFacts';
import { joinParts } from '../../lib/text/commonText';
import { getCurrencyChip } from '../../lib/text/currencyText';
import { Row, StatusChip } from '../ui';

/** A chip for each item that a member's solo flying depends on. */
export function CurrencyChips({ profile }) {
  const statuses = listCurrencyStatuses({ ...useCurrencyFacts(), profile }).filter(({ blocksSolo }) => blocksSolo);

  function renderChip(status) {
    const { label, tone } = getCurrencyChip(status);
    const isCurrent = tone === 'success';
    return (
      <StatusChip
        key={status.key}
        tone={tone}
        icon={isCurrent ? 'check' : undefined}
        label={joinParts(status.label, !isCurrent && label.toLowerCase())}
      />
    );
  }

  return (
    <Row gap={6} style={styles.chips}>
      {statuses.map(renderChip)}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { paddingBottom: 14 },
});
