import { SearchBox } from '../../../components/form';
import { Row, Stack } from '../../../components/layout';
import { useIsTableWide } from '../../../components/table';
import { Button, Chips, Notice, Quiet } from '../../../components/ui';
import { Stage } from '../../../generated/enums';
import { copyText } from '../../../services/sharing';
import { labelOf } from '../../../utils/labels';
import { counted } from '../../../utils/wording';
import { namesOf } from '../outcomes';
import { Glance } from './Glance';
import { LastExport } from './LastExport';
import { StageTools } from './StageTools';

const UnknownEmails = ({ emails }) => (
  <Notice
    tone="caution"
    text={`Not on the waitlist: ${namesOf(emails.map((name) => ({ name })))}.`}
  >
    <Row>
      <Button
        compact
        icon="copy-outline"
        label={`Copy ${counted(emails.length, 'email')}`}
        onPress={() => copyText(emails.join('\n'))}
      />
    </Row>
  </Notice>
);

export function QueueHeader({ view, selection }) {
  const { filters, counts, unknownEmails } = view;
  const isWide = useIsTableWide();
  const Line = isWide ? Row : Stack;
  return (
    <>
      {!isWide && <Glance />}
      <LastExport onTold={selection.drop} />
      <Row>
        <Stack grow>
          <SearchBox
            label="Search, or paste a list of emails"
            // A list that is too long is refused, rather than cut short unseen.
            maxLength={undefined}
            {...view.box}
          />
        </Stack>
        {isWide && <Quiet>Arrows move · Space ticks · Enter opens</Quiet>}
      </Row>
      <Line>
        <Stack grow={isWide}>
          <Chips
            label="Stage"
            chosen={filters.stage}
            onPress={view.setStage}
            values={filters.q ? ['all', ...Stage] : Stage}
            nameOf={(stage) =>
              `${labelOf(stage)} ${counts?.[stage].toLocaleString() ?? ''}`
            }
          />
        </Stack>
        {counts?.[filters.stage] > 0 && (
          <StageTools
            filters={filters}
            count={counts[filters.stage]}
            selection={selection}
            onSort={view.setByExpiry}
          />
        )}
      </Line>
      {unknownEmails.length > 0 && <UnknownEmails emails={unknownEmails} />}
    </>
  );
}
