import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With `onBack`, a centred title beside a back button. Otherwise the large title of a tab, which `onTitlePress` makes a menu. */
export function ScreenHeader({ title, overline, actions, onTitlePress, onBack }) {
  const usesCompactTitle = useIsNarrow() && Boolean(actions);
  if (onBack) {
    return (
      <View style={[styles.header, styles.stackHeader]}>
        <IconButton isPlain icon="chevron-left" label="Back" color="onSurface" onPress={onBack} />
        <Text
          role="heading"
          variant="heading"
          isCentered
          numberOfLines={2}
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
          <Touchable onPress={onTitlePress} style={onTitlePress && styles.titleMenu}>
            <Text
              role="heading"
              variant={usesCompactTitle ? 'subtitle' : 'title'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={styles.titleText}
            >
              {title}
            </Text>
            {onTitlePress && <Icon name="chevron-down" color="onSurface" />}
          </Touchable>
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
  titleMenu: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
  },
  titleText: { flexShrink: 1 },
  stackTitle: { paddingLeft: 10 },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: 8 },
});
