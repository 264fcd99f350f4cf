import { isSameAircraftType, isSimulator } from '@ramplight/domain';
import { useWatch } from 'react-hook-form';
import { useSession } from '../../hooks/useSession';
import { ChoiceChip, HorizontalScroller } from '../ui';

/** Fills the form's `type` with one that the fleet already has, and an empty class with that type's. */
export function TypeSuggestions({ form, types }) {
  const { fleet } = useSession();

  function handleSelect(type) {
    form.setValue('type', type, { shouldDirty: true, shouldValidate: true });
    const { aircraftClass, hasTailwheel } = fleet.find((aircraft) => isSameAircraftType(aircraft.type, type));
    if (!form.getValues('aircraftClass') && !isSimulator({ aircraftClass })) {
      form.setValue('aircraftClass', aircraftClass);
      form.setValue('hasTailwheel', hasTailwheel);
    }
  }
  const typedType = useWatch({ control: form.control, name: 'type' });
  return (
    <HorizontalScroller>
      {types.map((type) => (
        <ChoiceChip
          key={type}
          label={type}
          isSelected={isSameAircraftType(type, typedType)}
          onPress={() => handleSelect(type)}
        />
      ))}
    </HorizontalScroller>
  );
}
