import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { noop } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

const SPACE_ABOVE_FOCUSED_INPUT = 120;

/** The sheet only shrinks for the keyboard, so this scrolls the focused input into what remains. */
export function SheetScrollView(contentProps) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    const scrollToInput = (left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACE_ABOVE_FOCUSED_INPUT) });
    // Measuring fails for an input of another sheet, which needs no scrolling here.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput, noop),
    );
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} {...contentProps} />
    </BottomSheetScrollView>
  );
}
