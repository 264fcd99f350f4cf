import { useNavigation } from '@react-navigation/native';
import { Button } from '../ui';

export function BookFlightButton() {
  const navigation = useNavigation();
  return (
    <Button
      requiresConnection
      icon="airplane-plus"
      label="Book a flight"
      onPress={() => navigation.navigate('Tabs', { screen: 'Book' }, { pop: true })}
    />
  );
}
