import { formatTime } from '@ramplight/domain';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { Hint } from './Hint';
import { Text } from './Text';

/** A time of day with AM or PM below it, to lead a row. */
export function TimeTile({ at }) {
  const [clock, meridiem] = formatTime(at, useSession().timeZone).split(' ');

  return (
    <View style={styles.time}>
      <Text variant="figures" maxFontSizeMultiplier={1.3}>
        {clock}
      </Text>
      <Hint maxFontSizeMultiplier={1.3}>{meridiem}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 46 },
});
