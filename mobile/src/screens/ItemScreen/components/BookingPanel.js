import { DayPicker } from '../../../components/calendar/DayPicker';
import { Heading, Panel, Quiet, Segments } from '../../../components/ui';
import { Period } from '../../../generated/enums';
import { TERMS } from '../../../generated/terms';
import { touchesAny } from '../../../utils/days';

export function BookingPanel({ listing, booking }) {
  const { terms, choose } = booking;
  const isBooked = (day) => touchesAny(listing.bookedDates, day);
  return (
    <Panel>
      <Heading>Choose your dates</Heading>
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
      <DayPicker
        opensAt={booking.opensAt}
        from={terms.startDate}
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
