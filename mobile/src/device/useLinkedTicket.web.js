import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Even one that is cut short, so that she is told. */
const inAddress = () => /#([\w-]{4,100})/.exec(window.location.hash)?.[1];

/** The ticket stands in the address bar, so that "Open in browser" takes it along. */
export function useLinkedTicket() {
  const { params } = useRoute();
  const [ticket, setTicket] = useState(() => inAddress() ?? params?.ticket);
  const isFocused = useIsFocused();

  useEffect(() => {
    const follow = () => inAddress() && setTicket(inAddress());
    window.addEventListener('hashchange', follow);
    return () => window.removeEventListener('hashchange', follow);
  }, []);

  useEffect(() => {
    if (!isFocused) return undefined;
    // After the navigator has written this screen's own address.
    const timer = setTimeout(() => {
      const { history, location } = window;
      history.replaceState(
        history.state,
        '',
        location.pathname + (ticket ? `#${ticket}` : ''),
      );
    }, 50);
    return () => clearTimeout(timer);
  }, [ticket, isFocused]);

  return [ticket, setTicket];
}
