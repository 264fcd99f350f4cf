import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a button by default, dimmed while pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...pressableProps} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
