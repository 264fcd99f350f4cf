import { useNavigation } from '@react-navigation/native';
import { Button } from '../ui';

export function BookFlightButton({ variant }) {
  const navigation = useNavigation();
  return (
    <Button
      requiresConnection
      variant={variant}
      icon="airplane-plus"
      label="Book a flight"
      onPress={() => navigation.navigate('Tabs', { screen: 'Book' }, { pop: true })}
    />
  );
}
