import { useEffect } from 'react';
import { DoorScreen } from '../../components/door/DoorScreen';
import { useLinkedTicket } from '../../device/useLinkedTicket';
import { forgetApplication, useApplication } from '../../stores/application';
import { Application } from './components/Application';
import { Standing } from './components/Standing';

export function WaitlistScreen() {
  const { ticket: kept } = useApplication();
  const [linked, setLinked] = useLinkedTicket();
  const ticket = linked ?? kept;

  useEffect(() => {
    if (kept && !linked) setLinked(kept);
  }, [kept, linked, setLinked]);

  function forget() {
    if (ticket === kept) forgetApplication();
    setLinked(undefined);
  }

  return (
    <DoorScreen title={ticket ? 'Your application' : 'Join the waitlist'}>
      {ticket ? (
        <Standing key={ticket} ticket={ticket} onForget={forget} />
      ) : (
        <Application onLink={setLinked} />
      )}
    </DoorScreen>
  );
}
