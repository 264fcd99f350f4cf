import { isSameAircraftType } from '@ramplight/domain';
import { useWatch } from 'react-hook-form';
import { ChoiceChip, HorizontalScroller } from '../ui';

/** Fills the form's `type` with one that the fleet already has. */
export function TypeSuggestions({ form, types }) {
  const typedType = useWatch({ control: form.control, name: 'type' });
  return (
    <HorizontalScroller>
      {types.map((type) => (
        <ChoiceChip
          key={type}
          label={type}
          isSelected={isSameAircraftType(type, typedType)}
          onPress={() => form.setValue('type', type, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </HorizontalScroller>
  );
}
