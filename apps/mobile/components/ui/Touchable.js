import { Pressable, StyleSheet, View } from 'react-native';

/** The base of every control: a button by default, dimmed while pressed. Without `onPress` it is a plain view. */
export function Touchable({ role, onPress, style, ...viewProps }) {
  if (!onPress) {
    return <View role={role} style={style} {...viewProps} />;
  }
  return (
    <Pressable
      role={role ?? 'button'}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
