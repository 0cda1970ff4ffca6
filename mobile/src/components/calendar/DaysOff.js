import { useEffect, useState } from 'react';
import { addDaysOff, daysOff } from '../../api/listings';
import { TERMS } from '../../generated/terms';
import { useClub } from '../../hooks/useClub';
import { usePages } from '../../hooks/useRead';
import { showToast } from '../../stores/overlays';
import { formatSpan, spanAfterTap, touchesAny } from '../../utils/days';
import { Loaded, Row } from '../layout';
import { ActionButton, Button, Heading, Panel, Quiet, Text } from '../ui';
import { DayPicker } from './DayPicker';
import { DaysOffCard } from './DaysOffCard';

/** A calendar needs every range, so each page is followed by the next. */
function useDaysOff(listingId) {
  const pages = usePages(daysOff(listingId));
  const { hasNextPage, isFetching, isError, fetchNextPage } = pages;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return pages;
}

/** Where a lender takes days off one `listing` or, without it, her whole closet. */
export function DaysOff({ listing }) {
  const { today } = useClub();
  const listingId = listing?.id;
  const ranges = useDaysOff(listingId);
  const [chosen, setChosen] = useState({});
  const { from } = chosen;
  const to = chosen.to || from;
  return (
    <>
      <Panel>
        <Heading>
          {listing ? 'Bookings and days off' : 'Your whole closet'}
        </Heading>
        <DayPicker
          opensAt={today}
          from={from}
          to={to}
          isBooked={(day) => touchesAny(listing?.bookedDates ?? [], day)}
          isOff={(day) =>
            touchesAny(
              ranges.items.filter((range) => listing || !range.listingId),
              day,
            )
          }
          canPick={(day) => day >= today}
          onPick={(day) => setChosen(spanAfterTap(chosen, day))}
        />
        <Quiet>
          Tap a day, or a first and a last. Days off are red.
          {listing &&
            ` Booked days are crossed out, with ${TERMS.bufferDays} clear days around each rental.`}
        </Quiet>
        {from && (
          <Row spread>
            <Text variant="strong">{formatSpan(from, to)}</Text>
            <Button
              compact
              kind="link"
              label="Clear"
              onPress={() => setChosen({})}
            />
          </Row>
        )}
        <ActionButton
          label={
            from && from === to ? 'Take this day off' : 'Take these days off'
          }
          disabled={!from}
          write={(_, intent) => addDaysOff({ from, to, listingId }, intent)}
          onDone={({ rentals }) => {
            setChosen({});
            if (rentals.length === 0) showToast('Days off saved.');
            else
              showToast(
                'Saved. Check the bookings that fall in them, below.',
                'caution',
              );
          }}
        />
      </Panel>
      <Loaded query={ranges}>
        {() =>
          ranges.items.map((range) => (
            <DaysOffCard key={range.id} range={range} listingId={listingId} />
          ))
        }
      </Loaded>
    </>
  );
}
