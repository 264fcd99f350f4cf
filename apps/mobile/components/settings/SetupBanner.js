import { useNavigation } from '@react-navigation/native';
import { useSetupSteps } from '../../hooks/useSetupSteps';
import { Notice } from '../ui';

/** Leads to the checklist until every step is done. */
export function SetupBanner() {
  const navigation = useNavigation();
  const steps = useSetupSteps();
  const nextStep = steps.find(({ isDone }) => !isDone);
  const doneCount = steps.filter(({ isDone }) => isDone).length;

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
