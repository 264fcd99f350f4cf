import { getPrivileges } from '@ramplight/domain';
import { groupBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useCurrencyFacts } from '../../hooks/useCurrencyFacts';
import { joinParts } from '../../lib/text/commonText';
import { Card, Row, StatusChip, Text } from '../ui';

const PERIOD_LABELS = { day_landings: 'Day', night_landings: 'Night' };

function PrivilegeChip({ label, name = label, isAllowed }) {
  return (
    <StatusChip
      accessible
      role="img"
      aria-label={`${name}: ${isAllowed ? 'allowed' : 'not allowed'}`}
      label={label}
      tone={isAllowed ? 'success' : 'error'}
      icon={isAllowed ? 'check' : 'close'}
    />
  );
}

function renderPassengerChip({ kind, className, isAllowed }) {
  const name = `${PERIOD_LABELS[kind]} passengers`;
  return (
    <PrivilegeChip
      key={kind}
      label={className ? PERIOD_LABELS[kind] : name}
      name={joinParts(name, className)}
      isAllowed={isAllowed}
    />
  );
}

/** What the member may do today without an instructor. With several classes, each has a line. */
export function PrivilegeChips({ profile }) {
  const { canFlySolo, passengers } = getPrivileges({ ...useCurrencyFacts(), profile });
  const soloChip = <PrivilegeChip label="Solo" isAllowed={canFlySolo} />;
  if (!passengers[0]?.className) {
    return (
      <Row gap={6}>
        {soloChip}
        {passengers.map(renderPassengerChip)}
      </Row>
    );
  }
  const renderLine = (label, chips) => (
    <Row key={label} gap={6}>
      <Text variant="detailStrong" style={styles.label}>
        {label}
      </Text>
      <Row gap={6}>{chips}</Row>
    </Row>
  );
  return (
    <Card>
      {renderLine('Today', soloChip)}
      {Object.entries(groupBy(passengers, ({ className }) => className)).map(([className, privileges]) =>
        renderLine(`Passengers, ${className}`, privileges.map(renderPassengerChip)),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
});
