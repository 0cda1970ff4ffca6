import { removeDaysOff } from '../../api/listings';
import { formatSpan } from '../../utils/days';
import { Row, Stack } from '../layout';
import { Terms } from '../rentals/RentalParts';
import { ActionButton, Icon, Panel, Quiet, Text, Touchable } from '../ui';

const REOPEN_CLOSET = {
  title: 'Remove these days off?',
  detail:
    'They cover your whole closet, so every piece can be booked for them again.',
  yes: 'Remove for every piece',
};

const adviceOn = ({ status, borrower: { displayName } }) =>
  status === 'requested'
    ? `${displayName} has asked for it. Decline, or remove these days off to accept.`
    : `${displayName}’s rental still stands.`;

/** One range, with what falls in it: on a piece's page, only that piece's rentals. */
export function DaysOffCard({ range, listingId }) {
  const dates = formatSpan(range.from, range.to);
  const scope = range.listingId ? (range.title ?? 'Untitled') : 'Whole closet';
  const rentals = range.rentals.filter(
    (rental) => !listingId || rental.listingId === listingId,
  );
  return (
    <Panel>
      <Row>
        <Stack grow gap={2}>
          <Text variant="strong">{dates}</Text>
          <Quiet>{`Off · ${scope}`}</Quiet>
        </Stack>
        <ActionButton
          compact
          label="Remove"
          aria-label={`Remove days off: ${scope}, ${dates}`}
          question={listingId && !range.listingId ? REOPEN_CLOSET : undefined}
          write={() => removeDaysOff(range.id)}
        />
      </Row>
      {rentals.map((rental) => (
        <Touchable key={rental.id} to={['Rental', { id: rental.id }]}>
          <Terms
            terms={rental}
            trailing={<Icon name="chevron-forward" tone="quiet" />}
          >
            <Text variant="small" tone="caution">
              {adviceOn(rental)}
            </Text>
          </Terms>
        </Touchable>
      ))}
    </Panel>
  );
}
