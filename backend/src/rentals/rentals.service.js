import { Dependencies, Injectable } from '@nestjs/common';
import { countForBadge, NEWEST_FIRST, readPage } from '../contract/paging.js';
import { Database } from '../database/database.js';
import { conflict, invalid, notFound } from '../faults/refusals.js';
import { PERSON_COLUMNS } from '../members/dto/member.dto.js';
import { UNENDED_STATUSES } from '../rules/dates.js';
import { earningOn } from '../rules/money.js';
import { Clock } from '../settings/clock.js';
import { Writes } from '../writes/writes.js';
import { LifecycleService } from './lifecycle.service.js';
import {
  claimDeadline,
  MONEY_GOES_BACK,
  roleIn,
  stepsOpenTo,
} from './transitions.js';

const PEOPLE = { borrower: PERSON_COLUMNS, lender: PERSON_COLUMNS };
const TRACKING_COLUMNS = { ship: 'trackingOut', return: 'trackingBack' };
const ADDRESS_WITHHELD = ['requested', 'declined', 'cancelled'];

const involving = (id) => ({ OR: [{ borrowerId: id }, { lenderId: id }] });

/** Rentals as their borrower and lender see them. */
@Injectable()
@Dependencies(Database, Clock, LifecycleService, Writes)
export class RentalsService {
  constructor(db, clock, lifecycle, writes) {
    this.db = db;
    this.clock = clock;
    this.lifecycle = lifecycle;
    this.writes = writes;
  }

  async read(member, id) {
    const rental = await this.db.rental.findUnique({
      where: { id },
      include: { ...PEOPLE, claim: true, payment: true },
    });
    const role = rental && roleIn(rental, member.id);
    if (!role) throw notFound('rental');
    const isAddressHers =
      role === 'borrower' ||
      !(rental.awaitsCapture || ADDRESS_WITHHELD.includes(rental.status));
    return {
      ...rental,
      role,
      actions: stepsOpenTo(role, rental, this.clock.moment()),
      address: isAddressHers ? rental.address : null,
      earningCents: MONEY_GOES_BACK.includes(rental.status)
        ? 0
        : earningOn(rental.priceCents),
      paymentStatus: rental.payment?.status ?? null,
      claimBy: claimDeadline(rental),
    };
  }

  list(member, { role, status, ...page }) {
    return readPage(this.db.rental, page, {
      where: {
        [role === 'lender' ? 'lenderId' : 'borrowerId']: member.id,
        status: status ?? undefined,
      },
      include: PEOPLE,
      order: NEWEST_FIRST,
    });
  }

  async act(member, id, step, tracking) {
    const column = TRACKING_COLUMNS[step];
    const withTracking = ({ delivery }) => {
      if (delivery === 'shipping' && !tracking)
        throw invalid('tracking', 'Tracking number is required.');
      return { [column]: tracking };
    };
    if (step === 'accept') await this.lifecycle.accept(member, id);
    else
      await this.writes.by(member, (tx) =>
        this.lifecycle.takeAs(tx, member, id, step, column && withTracking),
      );
    return this.read(member, id);
  }

  /** How many rentals wait on her, on each side. */
  async countAwaiting({ id }) {
    const count = (where) => countForBadge(this.db.rental, where);
    return {
      borrowing: await count({ borrowerId: id, status: 'shipped' }),
      lending: await count({
        lenderId: id,
        status: { in: ['requested', 'accepted', 'returned'] },
      }),
    };
  }

  async erase(tx, { id }) {
    if (
      await tx.rental.count({
        where: { ...involving(id), status: { in: UNENDED_STATUSES } },
      })
    ) {
      throw conflict(
        'You have a rental that has not ended. Finish or cancel it first.',
      );
    }
    await tx.rental.updateMany({
      where: involving(id),
      data: { trackingOut: null, trackingBack: null },
    });
    await tx.rental.updateMany({
      where: { borrowerId: id },
      data: { address: null },
    });
  }
}
