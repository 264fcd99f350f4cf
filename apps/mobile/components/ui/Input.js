import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TEXT_VARIANTS } from '../../theme/typography';
import { IsInSheetContext } from './Sheet';

/** An unframed text input. Inside a sheet it is the sheet's own input, which lifts the sheet above the keyboard. */
export function Input({ variant = 'input', style, ...inputProps }) {
  const { colors, dark } = useTheme();
  const InputComponent = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <InputComponent
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      style={[TEXT_VARIANTS[variant], styles.input, { color: colors.onSurface }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // The frame around the input shows the focus.
  input: { minWidth: 0, minHeight: 24, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
