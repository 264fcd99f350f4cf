import { listUnclassedAircraft } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { useSetupSteps } from '../../hooks/useSetupSteps';
import { Notice } from '../ui';

/** Leads to the fleet's missing classes, and then to the checklist until every step is done. */
export function SetupBanner() {
  const navigation = useNavigation();
  const steps = useSetupSteps().data ?? [];
  const nextStep = steps.find(({ isDone }) => !isDone);
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  const unclassedCount = listUnclassedAircraft(useSession().fleet).length;
  if (unclassedCount > 0) {
    return (
      <Notice
        tone="solid"
        icon="airplane-cog"
        title="Set your fleet's classes"
        detail={`Passenger currency isn't checked for ${unclassedCount} aircraft`}
        onPress={() => navigation.navigate('FleetClasses')}
      />
    );
  }
  return nextStep ? (
    <Notice
      tone="solid"
      icon="format-list-checks"
      title={`Finish setting up · ${doneCount} of ${steps.length}`}
      detail={`Next: ${nextStep.title.toLowerCase()}`}
      onPress={() => navigation.navigate('Setup')}
    />
  ) : null;
}
