import { StyleSheet, View } from 'react-native';

/** The text buttons at the bottom of a ListRow or Notice. Their touch targets reach into its padding. */
export function InlineActions({ children }) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, marginBottom: -8 },
});
