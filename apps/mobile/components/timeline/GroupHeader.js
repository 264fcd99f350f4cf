import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SCREEN_PADDING } from '../../theme/tokens';
import { Text } from '../ui';
import { GROUP_HEADER_HEIGHT } from './timeScale';

export const GroupHeader = memo(function GroupHeader({ top, title, caption }) {
  const { colors } = useTheme();
  const textProps = { color: 'onSurfaceVariant', numberOfLines: 1, maxFontSizeMultiplier: 1.2 };
  return (
    <View style={[styles.header, { top, backgroundColor: colors.background, borderColor: colors.outlineVariant }]}>
      <Text role="heading" variant="captionStrong" style={styles.title} {...textProps}>
        {title}
      </Text>
      {caption && (
        <Text variant="caption" {...textProps}>
          {caption}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: GROUP_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    borderBottomWidth: 1,
    pointerEvents: 'none',
  },
  title: { flex: 1 },
});
