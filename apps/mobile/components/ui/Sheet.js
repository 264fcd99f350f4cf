import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { createContext, useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackPress } from '../../hooks/useBackPress';
import { SCREEN_PADDING } from '../../theme/tokens';
import { Hint } from './Hint';
import { IconButton } from './IconButton';
import { SheetBackground, SheetContainer, SheetHandle } from './sheetParts';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { useSheetPresence } from './useSheetPresence';

const MAX_SHEET_WIDTH = 560;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

export const IsInSheetContext = createContext(false);

/**
 * A bottom sheet that is open while it is mounted. `onClose` must unmount it, unless `isLocked`, which turns off
 * closing by swipe so that `onClose` can ask first. Its children render through a portal, one update late, so the state
 * of a text input must live inside them.
 */
export function Sheet({ title, subtitle, isLocked = false, isFullHeight = false, onClose, children }) {
  const { dark } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useSheetPresence({ isLocked, onClose });
  useBackPress(onClose);

  // The library also reports the dismissal that follows an unmount, by which time another sheet may be open.
  const handleDismiss = () => modalRef.current && onClose();

  const renderBackdrop = useCallback(
    (backdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={dark ? 0.7 : 0.5}
        pressBehavior={isLocked ? 'none' : 'close'}
        accessibilityLabel="Dismiss"
      />
    ),
    [dark, isLocked],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + 12}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enablePanDownToClose={!isLocked}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      onDismiss={handleDismiss}
    >
      <SheetScrollView
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom: insets.bottom + 20 }]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            {Boolean(subtitle) && <Hint>{subtitle}</Hint>}
          </View>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <IsInSheetContext value={true}>{children}</IsInSheetContext>
      </SheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_PADDING },
  header: { flexDirection: 'row', gap: 12 },
  titles: { flex: 1, justifyContent: 'center' },
});
