import { useState } from 'react';
import { Row, Stack } from '../../../components/layout';
import {
  Button,
  Facts,
  Heading,
  Panel,
  Quiet,
  Text,
} from '../../../components/ui';
import { copyText } from '../../../services/sharing';
import { counted } from '../../../utils/wording';
import { useStyles } from '../ImportScreen.styles';

const FIRST_LISTED = 5;
const MORE_LISTED = 100;

const GROUPS = [
  ['Rows to mend', ['invalid']],
  ['Unsubscribed', ['unsubscribed']],
  ['Left the club', ['departed']],
  ['Already on the list', ['duplicate']],
  ['Title or header', ['title', 'header']],
];

const asLine = ({ row, text, message }) =>
  [`Row ${row}`, text, message].filter(Boolean).join('\t');

function RowGroup({ title, rows }) {
  const [listed, setListed] = useState(FIRST_LISTED);
  return (
    <Panel>
      <Row spread>
        <Heading level={3} variant="strong">
          {title}
        </Heading>
        <Button
          compact
          kind="link"
          icon="copy-outline"
          label={`Copy ${counted(rows.length, 'row')}`}
          onPress={() => copyText(rows.map(asLine).join('\n'))}
        />
      </Row>
      {rows.slice(0, listed).map(({ row, text, message }, at) => (
        <Stack key={at} gap={0}>
          <Quiet tone={message ? 'caution' : 'quiet'}>
            {message ? `Row ${row}: ${message}` : `Row ${row}`}
          </Quiet>
          <Text variant="small" selectable>
            {text}
          </Text>
        </Stack>
      ))}
      {rows.length > listed && (
        <Button
          compact
          label={`Show ${Math.min(MORE_LISTED, rows.length - listed)} more`}
          onPress={() => setListed(listed + MORE_LISTED)}
        />
      )}
    </Panel>
  );
}

const Sample = ({ applicants }) => (
  <Panel>
    <Heading level={3} variant="strong">
      How the first applicants were read
    </Heading>
    {applicants.map(({ name, email, handle, about }) => (
      <Stack key={email} gap={0}>
        <Text variant="label">{name}</Text>
        <Quiet>{handle ? `${email} · @${handle}` : email}</Quiet>
        {about ? <Quiet numberOfLines={2}>{about}</Quiet> : null}
      </Stack>
    ))}
  </Panel>
);

/** What becomes, or became, of every row. */
export function Report({
  report: { added, filledIn, notAdded, sample },
  isDone,
}) {
  const styles = useStyles();
  const groups = GROUPS.map(([title, outcomes]) => ({
    title,
    rows: notAdded.filter(({ outcome }) => outcomes.includes(outcome)),
  })).filter(({ rows }) => rows.length > 0);
  return (
    <Row wrap gap={16} style={styles.panels}>
      <Stack style={styles.half}>
        <Panel>
          <Facts
            rows={[
              [
                isDone ? 'Added' : 'Will be added',
                added.toLocaleString(),
                'strong',
              ],
              ...groups.map(({ title, rows }) => [
                title,
                rows.length.toLocaleString(),
              ]),
            ]}
          />
          {filledIn > 0 && (
            <Quiet>
              {`Missing details ${isDone ? 'were' : 'will be'} filled in from ${counted(filledIn, 'row')} already on the list.`}
            </Quiet>
          )}
        </Panel>
        {!isDone && sample.length > 0 && <Sample applicants={sample} />}
      </Stack>
      {groups.length > 0 && (
        <Stack style={styles.half}>
          {groups.map((group) => (
            <RowGroup key={group.title} {...group} />
          ))}
        </Stack>
      )}
    </Row>
  );
}
