import { codeBatches } from '../../api/invites';
import { SearchBox, TextField } from '../../components/form';
import { NewCodesButton } from '../../components/invites/NewCodesButton';
import { Row, Stack } from '../../components/layout';
import { ListScreen } from '../../components/layout/ListScreen';
import { Icon, Panel, Pill, Quiet, Text } from '../../components/ui';
import { usePages } from '../../hooks/useRead';
import { useSearch } from '../../hooks/useSearch';
import { counted, shortDate } from '../../utils/wording';

const pageOf = (label) => ['CodeBatch', { label: label ?? undefined }];

const BatchCard = ({ label, total, active, used, lastCreatedAt }) => (
  <Panel to={pageOf(label)}>
    <Stack gap={4}>
      <Row gap={8}>
        <Text variant="strong" grow>
          {label ?? 'No label'}
        </Text>
        {active > 0 && <Pill label={`${active} unused`} tone="good" />}
        <Icon name="chevron-forward" size={18} tone="quiet" />
      </Row>
      <Quiet>{`${counted(total, 'code')} · ${used} joined · ${shortDate(lastCreatedAt)}`}</Quiet>
    </Stack>
  </Panel>
);

export function CodesScreen({ navigation }) {
  const [q, box] = useSearch();
  return (
    <ListScreen
      title="Club codes"
      actions={
        <NewCodesButton
          button={{
            compact: true,
            kind: 'primary',
            icon: 'add',
            label: 'New codes',
          }}
          title="New codes"
          onDone={({ items }) => navigation.navigate(...pageOf(items[0].label))}
        >
          <TextField
            name="label"
            label="Label (optional)"
            hint="A guest's name or an event. Only admins see it."
            autoFocus
          />
        </NewCodesButton>
      }
      pages={usePages(codeBatches(q))}
      keyExtractor={({ label }) => `batch ${label ?? ''}`}
      header={<SearchBox label="Search label or code" {...box} />}
      empty={{
        icon: 'ticket-outline',
        title: q ? 'No codes match' : 'No codes yet',
        detail: q
          ? 'Try part of a label, or a whole code.'
          : 'Press New codes to invite one guest, or to print cards for a party.',
      }}
      renderItem={(batch) => <BatchCard {...batch} />}
    />
  );
}
