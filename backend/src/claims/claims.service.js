import { Dependencies, Injectable } from '@nestjs/common';
import {
  countForBadge,
  mapPage,
  OLDEST_FIRST,
  readPage,
} from '../contract/paging.js';
import { afterCommit, Database } from '../database/database.js';
import { Publisher } from '../events/publisher.js';
import { notFound } from '../faults/refusals.js';
import { mediaIdIn } from '../media/media-urls.js';
import { MediaService } from '../media/media.service.js';
import { LifecycleService } from '../rentals/lifecycle.service.js';
import { MovesService } from '../rentals/moves.service.js';
import { PEOPLE, RentalsService } from '../rentals/rentals.service.js';
import { Clock } from '../settings/clock.js';
import { Writes } from '../writes/writes.js';

const VERDICTS = { refunded: 'approved', returned: 'rejected' };

@Injectable()
@Dependencies(
  Database,
  Clock,
  MediaService,
  LifecycleService,
  Publisher,
  Writes,
  MovesService,
  RentalsService,
)
export class ClaimsService {
  constructor(db, clock, media, lifecycle, publisher, writes, moves, rentals) {
    this.rentals = rentals;
    this.db = db;
    this.clock = clock;
    this.media = media;
    this.lifecycle = lifecycle;
    this.publisher = publisher;
    this.writes = writes;
    // A deadline or a refund can decide a claim too.
    moves.whenMoved(
      (tx, before, moved) =>
        before.status === 'claimed' &&
        this.#recordVerdict(tx, moved, VERDICTS[moved.status]),
    );
  }

  async #recordVerdict(tx, { id: rentalId }, status) {
    if (!status) return;
    await tx.fitClaim.update({ where: { rentalId }, data: { status } });
    afterCommit(tx, this.publisher.nudgeAdmins);
  }

  file(member, rentalId, form) {
    return this.writes.by(member, async (tx) => {
      await this.lifecycle.takeAs(tx, member, rentalId, 'claim');
      await this.media.requirePhotos(
        tx,
        'photoUrls',
        form.photoUrls,
        member.id,
      );
      if (mediaIdIn(form.proof))
        await this.media.requirePhotos(tx, 'proof', [form.proof], member.id);
      afterCommit(tx, this.publisher.nudgeAdmins);
      return tx.fitClaim.create({
        data: {
          ...form,
          rentalId,
          photoUrls: form.photoUrls ?? [],
          createdAt: this.clock.now(),
        },
      });
    });
  }

  /** One that is past its deadline is approved, whether or not the sweep has got to it. */
  #open() {
    const now = this.clock.now();
    return {
      status: 'open',
      rental: { OR: [{ dueAt: null }, { dueAt: { gt: now } }] },
    };
  }

  async listOpen(page) {
    const claims = await readPage(this.db.fitClaim, page, {
      where: this.#open(),
      include: { rental: { include: PEOPLE } },
      order: OLDEST_FIRST,
    });
    return mapPage(claims, (claim) => ({
      ...claim,
      rental: this.rentals.flagged(claim.rental),
    }));
  }

  countOpen() {
    return countForBadge(this.db.fitClaim, this.#open());
  }

  async decide(admin, id, step, rejectionReason) {
    const claim = await this.db.fitClaim.findUnique({
      where: { id },
    });
    if (!claim) throw notFound('claim');

    return this.writes.by(admin, async (tx) => {
      await this.lifecycle.takeAsAdmin(tx, admin, claim.rentalId, step);
      return tx.fitClaim.update({
        where: { id },
        data: { decidedBy: admin.id, rejectionReason },
      });
    });
  }

  erase(tx, { id }) {
    return tx.fitClaim.updateMany({
      where: { rental: { borrowerId: id } },
      data: { note: null, photoUrls: [], proof: '' },
    });
  }
}
