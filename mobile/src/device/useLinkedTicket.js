import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/** The ticket of the private link that opened this screen, and a way to change it. */
export function useLinkedTicket() {
  const navigation = useNavigation();
  const setTicket = useCallback(
    (ticket) => navigation.setParams({ ticket }),
    [navigation],
  );
  return [useRoute().params?.ticket, setTicket];
}
