import { DayPicker } from '../../../components/calendar/DayPicker';
import { Heading, Panel, Quiet, Segments } from '../../../components/ui';
import { Period } from '../../../generated/enums';
import { TERMS } from '../../../generated/terms';
import { touchesAny } from '../../../utils/days';

/** For its own lender it only shows what is booked. */
export function BookingPanel({ listing, booking, isOwn }) {
  const { terms, choose } = booking;
  const isBooked = (day) => touchesAny(listing.bookedDates, day);
  return (
    <Panel>
      <Heading>{isOwn ? 'Booked dates' : 'Choose your dates'}</Heading>
      {!isOwn && (
        <>
          <Segments
            label="Period"
            values={Period}
            nameOf={(days) => `${days} days`}
            chosen={terms.periodDays}
            onPress={(periodDays) => choose({ periodDays })}
          />
          <Segments
            label="Delivery"
            values={listing.delivery}
            chosen={terms.delivery}
            onPress={(delivery) => choose({ delivery })}
          />
        </>
      )}
      <DayPicker
        opensAt={booking.opensAt}
        from={!isOwn && terms.startDate}
        to={booking.endDate}
        isBooked={isBooked}
        canPick={booking.canStart}
        onPick={(startDate) => choose({ startDate })}
      />
      <Quiet>
        {`Crossed-out days are taken, with ${TERMS.bufferDays} clear days around each rental.`}
      </Quiet>
    </Panel>
  );
}
