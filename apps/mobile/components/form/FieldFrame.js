import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../theme/tokens';
import { Hint, Touchable } from '../ui';
import { FieldError } from './FieldError';

/** The box around a field, with its label inside and its error or hint below. With `onPress` it is a button. */
export function FieldFrame({
  label,
  accessibilityLabel,
  hint,
  error,
  isFocused = false,
  trailing,
  onPress,
  onFocusRequest,
  children,
}) {
  const { colors } = useTheme();
  const restingColor = isFocused ? colors.primary : colors.outlineVariant;
  const frameStyle = [
    styles.frame,
    (isFocused || error) && styles.emphasized,
    { backgroundColor: colors.surface, borderColor: error ? colors.error : restingColor },
  ];
  const content = (
    <>
      <View style={styles.content}>
        <Hint aria-hidden>{label}</Hint>
        {children}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={styles.field}>
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} style={frameStyle}>
          {content}
        </Touchable>
      ) : (
        <Pressable accessible={false} tabIndex={-1} onPress={onFocusRequest} style={frameStyle}>
          {content}
        </Pressable>
      )}
      {error ? <FieldError error={error} /> : hint && <Hint style={styles.hint}>{hint}</Hint>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  frame: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  emphasized: { borderWidth: 2, paddingHorizontal: 13, paddingVertical: 7 },
  content: { flex: 1, minWidth: 0 },
  hint: { paddingHorizontal: 4 },
});
