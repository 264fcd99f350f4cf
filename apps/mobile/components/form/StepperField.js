import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../ui';
import { FieldFrame } from './FieldFrame';

export function StepperField({ form, name, label, minimum = 0, maximum = 99 }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} error={fieldState.error}>
      <View style={styles.stepper}>
        <IconButton
          isPlain
          icon="minus-circle-outline"
          color="primary"
          label={`${label}: one fewer`}
          isDisabled={value <= minimum}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="reading" accessibilityLiveRegion="polite">
          {value}
        </Text>
        <IconButton
          isPlain
          icon="plus-circle-outline"
          color="primary"
          label={`${label}: one more`}
          isDisabled={value >= maximum}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -10,
    marginVertical: -7,
  },
});
