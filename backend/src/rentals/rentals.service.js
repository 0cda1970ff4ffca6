import { Inject, Injectable } from '@nestjs/common';
import { isAdmin } from '../ground/contract/access.js';
import { countForBadge, mapPage, readPage } from '../ground/contract/paging.js';
import { Database } from '../ground/database/database.js';
import { conflict, invalid, notFound } from '../ground/faults/refusals.js';
import { PERSON_COLUMNS } from '../members/dto/member.dto.js';
import { MembersService } from '../members/members.service.js';
import { UNENDED_STATUSES } from '../rules/statuses.js';
import { earningOn } from '../rules/money.js';
import { Clock } from '../ground/time/clock.js';
import { dayToColumn } from '../ground/time/days.js';
import { Settings } from '../ground/settings.js';
import { Writes } from '../ground/writes/writes.js';
import { DeadlineSweep } from './deadline-sweep.js';
import { nextStepOf } from './next-step.js';
import { involving, StepTakingService } from './step-taking.service.js';
import {
  claimDeadline,
  firstSendingDay,
  isOverdue,
  MONEY_GOES_BACK,
  roleIn,
  stepsOpenTo,
} from './transition-table.js';

export const PEOPLE = { borrower: PERSON_COLUMNS, lender: PERSON_COLUMNS };
const ADDRESS_WITHHELD = ['requested', 'declined', 'cancelled'];

function trackingFor({ delivery }, tracking) {
  if (delivery === 'shipping' && !tracking)
    throw invalid('tracking', 'Tracking number is required.');
  return tracking;
}

/** The columns that a step's form sets. */
const COLUMNS_OF = {
  ship: (rental, { tracking, returnAddress }) => ({
    trackingOut: trackingFor(rental, tracking),
    returnAddress,
  }),
  return: (rental, { tracking }) => ({
    trackingBack: trackingFor(rental, tracking),
  }),
  problem: (_, { note }) => ({ note }),
};

/** Rentals as their borrower and lender see them. */
@Injectable()
export class RentalsService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Settings) settings;
  @Inject(StepTakingService) steps;
  @Inject(DeadlineSweep) deadlines;
  @Inject(Writes) writes;
  @Inject(MembersService) members;

  asSeenBy(member, rental) {
    return {
      ...rental,
      isOverdue: isOverdue(rental, this.clock.moment()),
      hasProblem: Boolean(rental.problemAt),
      isUnseen: Boolean(rental[`${roleIn(rental, member.id)}Unseen`]),
      next: nextStepOf(rental, this.clock),
    };
  }

  /** An admin may open any, but sees no address. */
  async read(member, id) {
    if (isAdmin(member)) await this.deadlines.settle({ id });
    const rental = await this.db.rental.findUnique({
      where: { id },
      include: { ...PEOPLE, claim: true, payment: true },
    });
    const role =
      rental && (roleIn(rental, member.id) ?? (isAdmin(member) && 'admin'));
    if (!role) throw notFound('rental');
    const { status, priceCents, awaitsCapture } = rental;
    const moment = this.clock.moment();
    const seesAddress =
      role === 'borrower' ||
      (role === 'lender' &&
        !awaitsCapture &&
        !ADDRESS_WITHHELD.includes(status));
    const isAsked = role === 'lender' && status === 'requested';
    if (['requested', 'accepted'].includes(status))
      Object.assign(rental, await this.steps.whereaboutsOf(this.db, rental));
    const mayRule =
      role === 'admin' ||
      (isAdmin(member) && !(await this.members.hasOtherAdmin(this.db, member)));
    const [firstProblem] = rental.problems;
    return {
      isPieceAway: false,
      isPieceOverdue: false,
      isBookedEarlier: false,
      ...this.asSeenBy(member, rental),
      problemBy: rental[`${firstProblem?.by}Id`] ?? null,
      problemNote: firstProblem?.note ?? null,
      role,
      actions: role === 'admin' ? [] : stepsOpenTo(role, rental, moment),
      rulings: mayRule ? stepsOpenTo('admin', rental, moment) : [],
      address: seesAddress ? rental.address : null,
      returnAddress: role === 'admin' ? null : rental.returnAddress,
      earningCents: MONEY_GOES_BACK.includes(status)
        ? 0
        : earningOn(priceCents, this.settings.unitCents),
      paymentStatus: rental.payment?.status ?? null,
      claimBy: claimDeadline(rental),
      sendFrom: firstSendingDay(rental),
      rivalCount: isAsked
        ? (await this.steps.rivalsOf(this.db, rental)).length
        : 0,
    };
  }

  async list(member, { role, status, ...page }) {
    const rentals = await readPage(this.db.rental, page, {
      where: {
        [role === 'lender' ? 'lenderId' : 'borrowerId']: member.id,
        status: status ?? undefined,
      },
      include: PEOPLE,
      order: { key: 'place', direction: 'asc' },
    });
    return mapPage(rentals, (rental) => this.asSeenBy(member, rental));
  }

  async act(member, id, step, form) {
    const columns = (rental) => COLUMNS_OF[step]?.(rental, form);
    if (step === 'accept') await this.steps.accept(member, id);
    else
      await this.writes.by(member, (tx) =>
        this.steps.takeAs(tx, member, id, step, columns),
      );
    return this.read(member, id);
  }

  /** A change after the `version` that she saw stays unseen. */
  markSeen(member, id, version) {
    return this.writes.by(member, async (tx) => {
      const [hers] = await tx.rows`
        UPDATE rentals SET
          "borrowerUnseen" = "borrowerUnseen" AND ("borrowerId" <> ${member.id}::uuid OR version > ${version}),
          "lenderUnseen" = "lenderUnseen" AND ("lenderId" <> ${member.id}::uuid OR version > ${version})
        WHERE id = ${id}::uuid AND ${member.id}::uuid IN ("borrowerId", "lenderId") RETURNING id`;
      if (!hers) throw notFound('rental');
    });
  }

  /** How many rentals wait on her or have news for her, on each side. */
  async countAwaiting({ id }) {
    const count = (where) => countForBadge(this.db.rental, where);
    const endDate = { lt: dayToColumn(this.clock.today()) };
    return {
      borrowing: await count({
        borrowerId: id,
        OR: [
          { borrowerUnseen: true },
          { status: 'shipped' },
          { status: 'received', endDate },
        ],
      }),
      lending: await count({
        lenderId: id,
        OR: [
          { lenderUnseen: true },
          {
            status: { in: ['requested', 'accepted', 'returned'] },
            unconfirmed: false,
            problemAt: null,
          },
        ],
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
    for (const [where, data] of [
      [involving(id), { trackingOut: null, trackingBack: null }],
      [{ borrowerId: id }, { address: null }],
      [{ lenderId: id }, { returnAddress: null }],
    ]) {
      await tx.rental.updateMany({ where, data });
    }
    await tx.rows`
      UPDATE rentals SET problems = jsonb_path_query_array(problems, '$[*] ? (@.by != $her)',
        jsonb_build_object('her', CASE "lenderId" WHEN ${id}::uuid THEN 'lender' ELSE 'borrower' END))
      WHERE ${id}::uuid IN ("borrowerId", "lenderId") AND problems <> '[]'`;
  }
}
