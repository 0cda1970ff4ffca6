import { Dependencies, Injectable } from '@nestjs/common';
import { OLDEST_FIRST, readPage } from '../contract/paging.js';
import { Database } from '../database/database.js';
import { Publisher } from '../events/publisher.js';
import { forbidden, notFound } from '../faults/refusals.js';
import { mediaIdIn } from '../media/media-urls.js';
import { MediaService } from '../media/media.service.js';
import { PERSON_COLUMNS } from '../members/dto/member.dto.js';
import { LifecycleService } from '../rentals/lifecycle.service.js';
import { roleIn } from '../rentals/transitions.js';
import { Clock } from '../settings/clock.js';

const OPEN = { status: 'open' };

@Injectable()
@Dependencies(Database, Clock, MediaService, LifecycleService, Publisher)
export class ClaimsService {
  constructor(db, clock, media, lifecycle, publisher) {
    this.db = db;
    this.clock = clock;
    this.media = media;
    this.lifecycle = lifecycle;
    this.publisher = publisher;
  }

  async file(member, rentalId, form) {
    await this.media.requirePhotos('photoUrls', form.photoUrls, member.id);
    if (mediaIdIn(form.proof))
      await this.media.requirePhotos('proof', [form.proof], member.id);
    const create = {
      ...form,
      photoUrls: form.photoUrls ?? [],
      createdAt: this.clock.now(),
    };
    await this.lifecycle.takeAs(member, rentalId, 'claim', () => ({
      claim: { create },
    }));
    this.publisher.nudgeAdmins();
    return this.db.fitClaim.findUnique({ where: { rentalId } });
  }

  listOpen(page) {
    return readPage(this.db.fitClaim, page, {
      where: OPEN,
      include: {
        rental: {
          include: { borrower: PERSON_COLUMNS, lender: PERSON_COLUMNS },
        },
      },
      order: OLDEST_FIRST,
    });
  }

  countOpen() {
    return this.db.fitClaim.count({ where: OPEN });
  }

  async decide(admin, id, step, rejectionReason) {
    const claim = await this.db.fitClaim.findUnique({
      where: { id },
      include: { rental: true },
    });
    if (!claim) throw notFound('claim');
    if (roleIn(claim.rental, admin.id)) {
      throw forbidden('This is your own rental, so another admin must decide.');
    }
    await this.lifecycle.decideClaim(claim.rentalId, step, {
      decidedBy: admin.id,
      rejectionReason,
    });
    this.publisher.nudgeAdmins();
    return this.db.fitClaim.findUnique({ where: { id } });
  }

  erase(tx, { id }) {
    return tx.fitClaim.updateMany({
      where: { rental: { borrowerId: id } },
      data: { note: null, photoUrls: [], proof: '' },
    });
  }
}
