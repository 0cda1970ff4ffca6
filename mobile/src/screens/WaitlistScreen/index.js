import { useEffect } from 'react';
import { DoorScreen } from '../../components/door/DoorScreen';
import { Loaded } from '../../components/layout';
import { useLinkedTicket } from '../../device/useLinkedTicket';
import { isUnknownTicket, useStanding } from '../../hooks/useStanding';
import {
  clearStoredApplication,
  useApplication,
} from '../../stores/application';
import { Application } from './components/Application';
import { DeadLink } from './components/DeadLink';
import { Standing } from './components/Standing';

export function WaitlistScreen() {
  const { ticket: kept } = useApplication();
  const [linked, setLinked] = useLinkedTicket();
  const ticket = linked ?? kept;
  const query = useStanding(ticket);

  useEffect(() => {
    if (kept && !linked) setLinked(kept);
  }, [kept, linked, setLinked]);

  // What another tab has forgotten, this one must not bring back.
  useEffect(
    () =>
      useApplication.subscribe((now, before) => {
        if (!now.ticket && before.ticket === linked) setLinked(undefined);
      }),
    [linked, setLinked],
  );

  function close() {
    if (ticket === kept) clearStoredApplication();
    setLinked(undefined);
  }

  function content() {
    if (!ticket) return <Application onLink={setLinked} />;
    if (isUnknownTicket(query.error))
      return (
        <DeadLink
          hasAnother={Boolean(kept) && kept !== ticket}
          onLink={setLinked}
          onClose={close}
        />
      );
    return (
      <Loaded key={ticket} query={query}>
        {(standing) => (
          <Standing ticket={ticket} standing={standing} onClose={close} />
        )}
      </Loaded>
    );
  }

  return (
    <DoorScreen title={ticket ? 'Your application' : 'Join the waitlist'}>
      {content()}
    </DoorScreen>
  );
}
