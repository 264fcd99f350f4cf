import { listDarkIntervals } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSession } from '../../hooks/useSession';
import { getIntervalFrame } from './timeScale';

/** Darkens sunset to sunrise at the organization's airport, behind all rows. */
export const NightShading = memo(function NightShading({ scale }) {
  const { colors } = useTheme();
  const { organization } = useSession();
  return listDarkIntervals(scale.day, organization).map((interval, index) => (
    <View
      key={index}
      testID="night"
      style={[
        styles.night,
        pick(getIntervalFrame(scale, interval), ['left', 'width']),
        { backgroundColor: colors.night },
      ]}
    />
  ));
});

const styles = StyleSheet.create({
  night: { position: 'absolute', top: 0, bottom: 0 },
});
