import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

/** A decorative icon. `color` is the name of a theme colour. */
export function Icon({ name, size = 22, color = 'onSurfaceVariant', style }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
