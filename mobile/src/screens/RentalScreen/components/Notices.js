import { Button, Notice } from '../../../components/ui';
import { hasLapsed } from '../../../utils/rentalWording';
import { nextStepOf, whereThePieceIs } from '../nextStep';

/** What she should know first, each with its way on. */
export function Notices({ rental }) {
  const { role, listingId, startDate, endDate } = rental;
  const nextStep = nextStepOf(rental);
  const whereabouts = whereThePieceIs(rental);
  return (
    <>
      {whereabouts ? <Notice tone="caution" text={whereabouts} /> : null}
      {nextStep ? (
        <Notice {...nextStep}>
          {role === 'borrower' && hasLapsed(rental) && (
            <Button
              compact
              kind="primary"
              label="Ask again"
              to={[
                'Item',
                {
                  id: listingId,
                  from: startDate,
                  to: endDate,
                  delivery: rental.delivery,
                },
              ]}
            />
          )}
        </Notice>
      ) : null}
      {role === 'lender' && rental.pausedPiece && (
        <Notice
          tone="caution"
          text="The club ended this rental while the piece was still out, so your listing was paused. Resume it once the piece is back with you."
        >
          <Button
            compact
            label="Open your piece"
            to={['Item', { id: listingId }]}
          />
        </Notice>
      )}
    </>
  );
}
