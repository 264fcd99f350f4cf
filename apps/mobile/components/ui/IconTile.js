import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getToneStyle, RADIUS, TONES } from '../../theme/tokens';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, getToneStyle(colors, tone)]}>
      <Icon name={icon} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.field },
});
