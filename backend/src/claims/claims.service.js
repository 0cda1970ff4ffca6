import { Inject, Injectable } from '@nestjs/common';
import {
  countForBadge,
  mapPage,
  OLDEST_FIRST,
  readPage,
} from '../ground/contract/paging.js';
import { afterCommit, Database } from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { notFound } from '../ground/faults/refusals.js';
import { mediaIdIn } from '../media/media-urls.js';
import { MediaService } from '../media/media.service.js';
import { MembersService } from '../members/members.service.js';
import { roleIn } from '../rentals/transition-table.js';
import { StepTakingService } from '../rentals/step-taking.service.js';
import { RentalWriter } from '../rentals/rental-writer.js';
import { PEOPLE, RentalsService } from '../rentals/rentals.service.js';
import { Clock } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';

const VERDICTS = {
  refunded: 'approved',
  returned: 'rejected',
  received: 'rejected',
};

@Injectable()
export class ClaimsService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(MediaService) media;
  @Inject(StepTakingService) steps;
  @Inject(Publisher) publisher;
  @Inject(Writes) writes;
  @Inject(RentalWriter) writer;
  @Inject(RentalsService) rentals;
  @Inject(MembersService) members;

  onModuleInit() {
    // A deadline or a refund can decide a claim too.
    this.writer.whenMoved(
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
      await this.steps.takeAs(tx, member, rentalId, 'claim');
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

  async listOpen(admin, page) {
    const claims = await readPage(this.db.fitClaim, page, {
      where: this.#open(),
      include: { rental: { include: PEOPLE } },
      order: OLDEST_FIRST,
    });
    const isOneOfSeveral = await this.members.hasOtherAdmin(this.db, admin);
    return mapPage(claims, (claim) => ({
      ...claim,
      rental: this.rentals.asSeenBy(admin, claim.rental),
      isForAnotherAdmin:
        isOneOfSeveral && Boolean(roleIn(claim.rental, admin.id)),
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
      await this.steps.takeAsAdmin(tx, admin, claim.rentalId, step);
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
