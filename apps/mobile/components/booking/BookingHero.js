import { formatTimeRange } from '@ramplight/domain';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useNow, useSession } from '../../hooks/useSession';
import { formatAircraftName, getStatusAppearance } from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';
import { NARROW_SCREEN_WIDTH, RADIUS } from '../../theme/tokens';
import { GradientFill, Icon, Row, StatusChip, Text, Touchable } from '../ui';

/** The blue card that states a booking's time, aircraft and status. `title` replaces the time, and `subtitle` the aircraft. */
export function BookingHero({ booking, caption, title, subtitle, footnote, hasStatus = true, onPress, children }) {
  const { colors } = useTheme();
  const { timeZone, aircraftById } = useSession();
  const { label, icon } = getStatusAppearance(booking, useNow());
  const { width } = useWindowDimensions();

  return (
    <Touchable onPress={onPress} style={[styles.hero, { backgroundColor: colors.heroStart }]}>
      <GradientFill from="heroStart" to="heroEnd" isDiagonal />
      <Icon
        name={booking.aircraftId ? 'airplane' : 'school'}
        size={150}
        color="heroWatermark"
        style={styles.watermark}
      />
      <Row style={styles.header}>
        <Text variant="detailStrong" color="onHeroVariant">
          {caption}
        </Text>
        {hasStatus && <StatusChip tone="hero" icon={icon} label={label} />}
      </Row>
      <Text variant={width < NARROW_SCREEN_WIDTH ? 'subtitle' : 'title'} color="onHero">
        {title ?? formatTimeRange(booking, timeZone)}
      </Text>
      <Text variant="bodyStrong" color="onHero">
        {subtitle ?? joinParts(formatAircraftName(booking, aircraftById), aircraftById.get(booking.aircraftId)?.type)}
      </Text>
      {footnote && (
        <Text variant="detail" color="onHeroVariant">
          {footnote}
        </Text>
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, padding: 18, borderRadius: RADIUS.hero, overflow: 'hidden' },
  header: { justifyContent: 'space-between', paddingBottom: 4 },
  watermark: { position: 'absolute', right: -14, bottom: -34 },
});
