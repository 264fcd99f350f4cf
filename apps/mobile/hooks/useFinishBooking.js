import { useNavigation } from '@react-navigation/native';

const BOOKING_FLOW_ROUTES = ['ChooseTime', 'Rebook', 'ConfirmBooking', 'WeeklySeries', 'SelfCheckOut', 'BookingDetail'];

/** Returns the function that shows a saved booking in place of the screens that led to it, so Back leaves the flow. */
export function useFinishBooking() {
  const navigation = useNavigation();
  return ({ bookingId }) => {
    const earlierRoutes = navigation.getState().routes.filter(({ name }) => !BOOKING_FLOW_ROUTES.includes(name));
    navigation.reset({
      index: earlierRoutes.length,
      routes: [...earlierRoutes, { name: 'BookingDetail', params: { bookingId } }],
    });
  };
}
