import { useState } from 'react';
import { readAfresh } from '../../services/freshness';
import { leaveClub } from '../../services/signingOut';
import { useMe } from '../../stores/session';
import { Button, EmptyState, Quiet } from '../ui';

/** What the device has kept may be the cause, so each way on lets go of more of it. */
export function Failure({ retry, wasRetried }) {
  const { id } = useMe();
  const [isBusy, setBusy] = useState(false);

  async function retryAfter(remedy) {
    setBusy(true);
    await remedy();
    setBusy(false);
    retry();
  }

  return (
    <EmptyState
      icon="alert-circle-outline"
      title="We couldn't show this page"
      detail="The fault is ours. Anything that you had sent or saved is safe."
    >
      <Button
        label="Try again"
        busy={isBusy}
        onPress={() => retryAfter(readAfresh)}
      />
      {wasRetried && id ? (
        <>
          <Quiet centred>
            Still stuck? Signing out clears what this device has kept,
            unfinished drafts included.
          </Quiet>
          <Button
            compact
            label="Sign out"
            disabled={isBusy}
            onPress={() => retryAfter(leaveClub)}
          />
        </>
      ) : null}
    </EmptyState>
  );
}
