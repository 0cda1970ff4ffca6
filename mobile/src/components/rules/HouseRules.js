import { useState } from 'react';
import { houseRules } from '../../api/club';
import { useRead } from '../../hooks/useRead';
import { longDate } from '../../utils/wording';
import { Loaded, Stack } from '../layout';
import { Button, Heading, Quiet, Sheet, Text } from '../ui';

export const RULES_TITLE = 'House rules and privacy';

/** A short first line that is no sentence heads its paragraph. */
const HEADED = /^(?:(.{0,59}[^\s.,;:!?])\n)?([^]*)$/;

function Paragraph({ text }) {
  const [, heading, words] = HEADED.exec(text);
  return (
    <Stack gap={4}>
      {heading ? <Heading variant="strong">{heading}</Heading> : null}
      <Text tone="quiet" selectable>
        {words}
      </Text>
    </Stack>
  );
}

export const HouseRules = () => (
  <Loaded query={useRead(houseRules)}>
    {({ text, updatedAt }) => (
      <>
        {text.split(/\n\s*\n/).map((paragraph, place) => (
          <Paragraph key={place} text={paragraph} />
        ))}
        <Quiet>{`In force since ${longDate(updatedAt)}.`}</Quiet>
      </>
    )}
  </Loaded>
);

/** Opens them in a sheet, so that the form beneath keeps what she typed. */
export function RulesLink(props) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button
        compact
        kind="link"
        label={RULES_TITLE}
        onPress={() => setOpen(true)}
        {...props}
      />
      {isOpen && (
        <Sheet title={RULES_TITLE} onClose={close}>
          <HouseRules />
          <Button kind="secondary" label="Done" onPress={close} />
        </Sheet>
      )}
    </>
  );
}
