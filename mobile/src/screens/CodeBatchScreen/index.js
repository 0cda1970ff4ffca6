import { readAll } from '../../api/client';
import { createPartyCodes, invitesLabelled } from '../../api/entry';
import { Form, SubmitButton, TextField } from '../../components/form';
import { InviteCode } from '../../components/invites/InviteCode';
import { Loaded, Row, Screen } from '../../components/layout';
import { Button, Heading, Panel, Quiet, Text } from '../../components/ui';
import { printPage } from '../../device/documents';
import { InviteBatchForm } from '../../generated/forms';
import { TERMS } from '../../generated/terms';
import { useRead } from '../../hooks/useRead';
import { useServerForm } from '../../hooks/useServerForm';
import { copyText } from '../../services/sharing';
import { displayCode } from '../../utils/inviteCodes';
import { counted } from '../../utils/wording';
import { partyCardsPage } from './printedCards';

const MOST_SHOWN = 1000;
const RULES = {
  count: InviteBatchForm.count,
  label: { ...InviteBatchForm.label, required: true },
};

function NewBatch({ onMade }) {
  const form = useServerForm({
    rules: RULES,
    defaults: { count: 20 },
    submit: createPartyCodes,
    onDone: ({ items }) => onMade(items[0].label),
  });
  return (
    <Form form={form}>
      <Text tone="quiet">{`Codes to hand out in person. Each lets one guest in, and lasts ${TERMS.codeDays} days.`}</Text>
      <TextField
        name="count"
        inputMode="numeric"
        hint={`Up to ${RULES.count.maximum}.`}
      />
      <TextField
        name="label"
        hint="Such as the party's name. Only you see it."
      />
      <SubmitButton label="Create codes" />
    </Form>
  );
}

function Batch({ label }) {
  const source = invitesLabelled(label);
  const query = useRead({
    ...source,
    queryFn: () => readAll(source, MOST_SHOWN),
  });
  return (
    <Loaded query={query}>
      {(invites) => {
        const unused = invites.filter(({ status }) => status === 'active');
        const asLines = () =>
          unused
            .map(({ code, link }) => `${displayCode(code)}\t${link}`)
            .join('\n');
        const button = { compact: true, disabled: unused.length === 0 };
        return (
          <>
            <Heading>{label}</Heading>
            <Quiet>{`${unused.length} of ${counted(invites.length, 'code')} can still be used.`}</Quiet>
            <Row gap={8}>
              <Button
                {...button}
                kind="primary"
                icon="print-outline"
                label="Print cards"
                onPress={() => printPage(partyCardsPage(unused))}
              />
              <Button
                {...button}
                icon="copy-outline"
                label="Copy all"
                onPress={() => copyText(asLines())}
              />
            </Row>
            <Panel>
              {invites.map((invite) => (
                <InviteCode key={invite.code} {...invite} />
              ))}
            </Panel>
          </>
        );
      }}
    </Loaded>
  );
}

export const PartyCodesScreen = ({ route, navigation }) => (
  <Screen title="Party codes">
    {route.params?.label ? (
      <Batch label={route.params.label} />
    ) : (
      <NewBatch onMade={(label) => navigation.setParams({ label })} />
    )}
  </Screen>
);
