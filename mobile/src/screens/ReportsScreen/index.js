import { decideReport, openReports } from '../../api/curation';
import { FormSheetButton, TextField } from '../../components/form';
import { Row } from '../../components/layout';
import { ListScreen } from '../../components/layout/ListScreen';
import { PieceRow } from '../../components/listings/PieceRow';
import {
  ActionButton,
  Button,
  Notice,
  Panel,
  Quiet,
  Text,
} from '../../components/ui';
import { TakeDownForm } from '../../generated/forms';
import { usePages } from '../../hooks/useRead';
import { shortDate } from '../../utils/wording';

const TAKE_DOWN_RULES = { reason: { ...TakeDownForm.reason, required: true } };

const Verdicts = ({ id }) => (
  <>
    <ActionButton
      compact
      label="Dismiss"
      write={() => decideReport(id, 'dismiss')}
    />
    <FormSheetButton
      button={{ compact: true, kind: 'danger', label: 'Take down' }}
      title="Take this listing down?"
      submitLabel="Yes, take it down"
      kind="danger"
      rules={TAKE_DOWN_RULES}
      submit={(form) => decideReport(id, 'take-down', form)}
    >
      <Text tone="quiet">
        It is hidden for good. Its requests are declined, and its running
        rentals come to you as problems.
      </Text>
      <TextField name="reason" multiline hint="The lender will see it." />
    </FormSheetButton>
  </>
);

export const ReportsScreen = () => (
  <ListScreen
    title="Reported listings"
    pages={usePages(openReports)}
    empty={{
      icon: 'flag-outline',
      title: 'No open reports',
      detail: 'Members can report a piece from its page.',
    }}
    renderItem={({
      id,
      listing,
      reporter,
      reason,
      createdAt,
      isForAnotherAdmin,
    }) => (
      <Panel>
        <PieceRow piece={listing}>
          <Quiet>{`Reported by ${reporter.displayName} · ${shortDate(createdAt)}`}</Quiet>
        </PieceRow>
        <Text>{reason}</Text>
        {isForAnotherAdmin && (
          <Notice text="This report concerns you, so another admin decides." />
        )}
        <Row wrap gap={8}>
          <Button compact label="See piece" to={['Item', { id: listing.id }]} />
          {!isForAnotherAdmin && <Verdicts id={id} />}
        </Row>
      </Panel>
    )}
  />
);
