import { range } from 'es-toolkit';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, G } from 'react-native-svg';
import { GradientFill, Icon, Text } from '../ui';

const RUNWAY_WIDTH = 390;
const RUNWAY_HEIGHT = 130;
const LIGHT_PAIR_COUNT = 7;
const MIN_SCREEN_HEIGHT_WITH_RUNWAY = 720;

/** The name above a runway at night. Its height follows the screen's, so the form stays in view on a small phone. */
export function BrandHero() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const runwayHeight = height < MIN_SCREEN_HEIGHT_WITH_RUNWAY ? 0 : RUNWAY_HEIGHT;

  function renderLightPair(index) {
    const perspectiveScale = ((index + 1) / LIGHT_PAIR_COUNT) ** 1.7;
    const offsetX = 10 + perspectiveScale * 156;
    const lightProps = { cy: 3 + perspectiveScale * 110, r: 1 + perspectiveScale * 4, fill: colors.action };
    return (
      <G key={index} opacity={0.45 + perspectiveScale * 0.5}>
        <Circle cx={RUNWAY_WIDTH / 2 - offsetX} {...lightProps} />
        <Circle cx={RUNWAY_WIDTH / 2 + offsetX} {...lightProps} />
      </G>
    );
  }

  return (
    <View style={{ backgroundColor: colors.heroStart }}>
      <View style={[styles.sky, { paddingTop: insets.top + 12, minHeight: height * 0.3 }]}>
        <GradientFill from="heroShade" to="heroEnd" />
        <Icon name="airplane-takeoff" size={54} color="action" />
        <Text role="heading" variant="brand" color="onHero">
          Ramplight
        </Text>
        <Text color="onHeroVariant">Book it. Fly it. Stay current.</Text>
      </View>
      <View aria-hidden style={{ height: runwayHeight }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${RUNWAY_WIDTH} ${RUNWAY_HEIGHT}`}>
          {range(LIGHT_PAIR_COUNT).map(renderLightPair)}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { alignItems: 'center', justifyContent: 'center', paddingBottom: 16 },
});
