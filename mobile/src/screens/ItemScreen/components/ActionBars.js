import { useNavigation } from '@react-navigation/native';
import { deleteListing, saveListing } from '../../../api/listings';
import { addToBag } from '../../../api/renting';
import { Row, Stack } from '../../../components/layout';
import {
  ActionButton,
  Button,
  Notice,
  Quiet,
  Text,
} from '../../../components/ui';
import { useMoney } from '../../../hooks/useClub';
import { formatSpan } from '../../../utils/days';
import { styles } from '../ItemScreen.styles';

export function BorrowerBar({ listing, booking }) {
  const navigation = useNavigation();
  const money = useMoney();
  const { terms, endDate, priceCents, remark, choose } = booking;
  const prompt = listing.isOverdue
    ? 'Not back yet'
    : 'Choose a start date in the calendar';
  return (
    <Stack gap={8}>
      {remark && !listing.isOverdue && <Notice text={remark} />}
      <Row>
        <Stack grow gap={0}>
          <Text variant="section" tone="accent">
            {money(priceCents)}
          </Text>
          <Quiet>
            {terms.startDate ? formatSpan(terms.startDate, endDate) : prompt}
          </Quiet>
        </Stack>
        <ActionButton
          label="Add to bag"
          disabled={!terms.startDate}
          write={(_, intent) =>
            addToBag({ listingId: listing.id, ...terms }, intent)
          }
          onDone={() => {
            choose({ startDate: undefined });
            navigation.navigate('Bag');
          }}
        />
      </Row>
    </Stack>
  );
}

const DELETE = {
  title: 'Delete this listing?',
  detail: 'This cannot be undone. To hide it for a while, pause it instead.',
  yes: 'Delete listing',
};

export function LenderBar({ listing: { id, status, takenDown } }) {
  const navigation = useNavigation();
  const isActive = status === 'active';
  const shared = { compact: true, style: styles.lenderButton };
  return (
    <Row gap={8}>
      <ActionButton
        {...shared}
        kind="danger"
        label="Delete"
        question={DELETE}
        write={() => deleteListing(id)}
        onDone={() => navigation.goBack()}
      />
      {status !== 'draft' && !takenDown && (
        <ActionButton
          {...shared}
          label={isActive ? 'Pause' : 'Resume'}
          write={() =>
            saveListing(id, { status: isActive ? 'paused' : 'active' })
          }
        />
      )}
      <Button
        {...shared}
        writes
        kind="primary"
        disabled={takenDown}
        label="Edit"
        to={['ListItem', { id }]}
      />
    </Row>
  );
}
