import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useNow } from '../../hooks/useSession';
import { getOffsetX } from './timeScale';

export function CurrentTimeLine({ scale }) {
  const { colors } = useTheme();
  const now = useNow();
  const isInDay = now >= scale.day.startAt && now < scale.day.endAt;
  return (
    isInDay && <View style={[styles.line, { left: getOffsetX(scale, now) - 1, backgroundColor: colors.currentTime }]} />
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, pointerEvents: 'none' },
});
