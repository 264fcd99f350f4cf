import { formatDate } from '@ramplight/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { DateTile, Touchable } from '../ui';

export const DateStripDay = memo(function DateStripDay({ date, width, isSelected, onSelect }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'EEEE, MMMM d')}
      onPress={() => onSelect(date)}
      style={[styles.day, { width }]}
    >
      <DateTile date={date} tone={isSelected ? 'solid' : undefined} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  day: { alignItems: 'center' },
});
