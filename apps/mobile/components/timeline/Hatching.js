import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

/** Fills its parent with diagonal lines. */
export function Hatching() {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.hatching]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width="10" height="10" patternUnits="userSpaceOnUse">
            <Path d="M0 10L10 0" stroke={colors.busySlot} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  hatching: { pointerEvents: 'none' },
});
