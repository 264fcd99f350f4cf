import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../../theme/tokens';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';
import { IsContentShownContext } from './StagedRoute';

// Room between the keyboard and the focused input, for the rest of its field and its error.
const FOCUSED_FIELD_MARGIN = 48;

/**
 * The frame of every screen: safe areas, header, content and a `footer` that stays above the keyboard.
 * `subscription` adds the offline banner. With `isScrollable` false, the children fill the space and scroll by
 * themselves, below the fixed `toolbar`.
 */
export function Screen({
  subscription,
  toolbar,
  footer,
  isScrollable = true,
  isWide = false,
  children,
  ...headerProps
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const isContentShown = use(IsContentShownContext);
  const body = isContentShown && children;
  const bottomInset = isTab ? 0 : insets.bottom;
  const columnStyle = !isWide && styles.column;
  const banner = subscription && (
    <OfflineBanner subscription={subscription} style={!isScrollable && !toolbar && styles.bannerAboveList} />
  );

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={columnStyle}>
        <ScreenHeader onBack={isTab ? undefined : navigation?.goBack} {...headerProps} />
        {!isScrollable && (
          <View style={[styles.content, toolbar && styles.toolbar]}>
            {banner}
            {isContentShown && toolbar}
          </View>
        )}
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View
            style={[
              styles.content,
              styles.scrollContent,
              columnStyle,
              { paddingBottom: 24 + (footer ? 0 : bottomInset) },
            ]}
          >
            {banner}
            {body}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, columnStyle, { paddingBottom: footer ? 0 : bottomInset }]}>{body}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: 12 + bottomInset },
          ]}
        >
          <View style={[styles.content, styles.column]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { gap: 12, paddingHorizontal: SCREEN_PADDING },
  toolbar: { paddingBottom: 12 },
  bannerAboveList: { marginBottom: 12 },
  scrollContent: { flexGrow: 1 },
  footer: { paddingTop: 12, borderTopWidth: 1 },
});
