import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** With `onBack`, a centred title beside a back button. Otherwise the large title of a tab. */
export function ScreenHeader({ title, overline, actions, onBack }) {
  if (onBack) {
    return (
      <View style={[styles.header, styles.stackHeader]}>
        <IconButton isPlain icon="chevron-left" label="Back" color="onSurface" onPress={onBack} />
        <Text
          role="heading"
          variant="heading"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={[styles.title, styles.stackTitle]}
        >
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {overline && (
          <Text variant="detail" color="onSurfaceVariant" numberOfLines={1}>
            {overline}
          </Text>
        )}
        {title && (
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
    paddingBottom: 12,
  },
  stackHeader: { paddingLeft: 6 },
  title: { flex: 1 },
  stackTitle: { paddingLeft: 10 },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: 8 },
});
