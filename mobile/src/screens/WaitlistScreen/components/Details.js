import { useState } from 'react';
import { correctApplication } from '../../../api/entry';
import { FormSheet } from '../../../components/form';
import { Stack } from '../../../components/layout';
import {
  ActionButton,
  Button,
  Panel,
  Quiet,
  Text,
} from '../../../components/ui';
import { ApplicationForm } from '../../../generated/forms';
import { likelierEmail } from '../../../utils/emailSlips';
import { ApplicantFields } from './ApplicantFields';

const SAVED = 'Saved. You keep your place.';

export function Details({ ticket, standing }) {
  const [isCorrecting, setCorrecting] = useState(false);
  const isWaiting = standing.status === 'waiting';
  const suggestion = isWaiting && likelierEmail(standing.email);
  return (
    <Panel>
      <Stack gap={2}>
        <Quiet>You applied with</Quiet>
        <Text variant="strong" selectable>
          {standing.email}
        </Text>
      </Stack>
      {suggestion ? (
        <ActionButton
          compact
          kind="primary"
          label={`Did you mean ${suggestion}?`}
          write={() => correctApplication(ticket, { email: suggestion })}
          done={SAVED}
        />
      ) : null}
      {isWaiting && (
        <Button
          compact
          writes
          icon="create-outline"
          label="Correct my details"
          onPress={() => setCorrecting(true)}
        />
      )}
      {/* It outlasts its button, to say so if the club answers while she types. */}
      {isCorrecting && (
        <FormSheet
          title="Your details"
          submitLabel="Save"
          rules={ApplicationForm}
          defaults={standing}
          sendsChangesOnly
          submit={(changes) => correctApplication(ticket, changes)}
          done={SAVED}
          onClose={() => setCorrecting(false)}
        >
          <ApplicantFields />
        </FormSheet>
      )}
    </Panel>
  );
}
