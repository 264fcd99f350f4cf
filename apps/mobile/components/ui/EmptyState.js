import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getToneStyle, RADIUS, TONES } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** An icon, a sentence and, as `children`, the next step. */
export function EmptyState({ icon, tone = 'primary', title, detail, isCompact = false, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View
        style={[
          styles.circle,
          isCompact && styles.compactCircle,
          getToneStyle(colors, tone),
          { borderColor: colors.surfaceVariant },
        ]}
      >
        <Icon name={icon} size={isCompact ? 32 : 54} color={TONES[tone].foreground} />
      </View>
      <Text role="heading" variant={isCompact ? 'heading' : 'subtitle'} isCentered>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text color="onSurfaceVariant" isCentered>
          {detail}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 32,
    paddingBottom: 72,
  },
  compactContainer: { flexGrow: 0, gap: 4, paddingTop: 12, paddingBottom: 12 },
  circle: {
    width: 140,
    height: 140,
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 14,
    borderRadius: RADIUS.full,
  },
  compactCircle: { width: 80, height: 80, borderWidth: 8 },
  actions: { alignSelf: 'stretch', gap: 12, paddingTop: 16 },
});
