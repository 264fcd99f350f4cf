import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Inset, Section } from '../ui';
import { AttentionList } from './AttentionList';

/** The side panel of the board on a tablet. */
export function AttentionPanel({ attention, width, onAction }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        width: width + insets.right,
        paddingTop: insets.top + 12,
        paddingRight: insets.right,
        borderLeftWidth: 1,
        borderColor: colors.outlineVariant,
      }}
    >
      <Inset>
        <Section title="Need attention">
          <AttentionList attention={attention} onAction={onAction} />
        </Section>
      </Inset>
    </View>
  );
}
