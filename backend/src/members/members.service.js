import { Inject, Injectable } from '@nestjs/common';
import { union } from 'es-toolkit/array';
import { isAdmin } from '../ground/contract/access.js';
import { mapPage, NEWEST_FIRST, readPage } from '../ground/contract/paging.js';
import { searchTextOf } from '../ground/contract/text.js';
import { isDuplicate } from '../ground/database/database-errors.js';
import { Database, takeTurn } from '../ground/database/database.js';
import { conflict, forbidden, notFound } from '../ground/faults/refusals.js';
import { MediaService } from '../media/media.service.js';
import { Clock } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';
import { PERSON_COLUMNS } from './dto/member.dto.js';
import { matchingPeople } from './people-search.js';
import { asSeenByAdmin } from './powers.js';

const ACTIVE_ADMIN = { role: 'admin', status: 'active' };
const NOT_DELETED = { status: { not: 'deleted' } };
const WITH_INVITER = {
  inviter: PERSON_COLUMNS,
  invitesUsed: { select: { origin: true } },
};

const refuseTakenEmail = (message) => (error) => {
  throw isDuplicate(error) ? conflict(message, 'email') : error;
};

@Injectable()
export class MembersService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(MediaService) media;
  @Inject(Writes) writes;

  async create(tx, account) {
    const data = {
      ...account,
      adminRank: isAdmin(account) ? await this.#lowestRank(tx) : null,
      searchText: searchTextOf(account.displayName, account.email),
      createdAt: this.clock.now(),
    };
    return tx.user
      .create({ data })
      .catch(refuseTakenEmail('That email already has an account. Sign in.'));
  }

  /** The email's account, then any that shares it since invisible characters were dropped. */
  async signingInAs(email) {
    const members = await this.db.user.findMany({
      where: { OR: [{ email }, { sharedEmail: email }] },
    });
    return members.sort((a, b) => (b.email === email) - (a.email === email));
  }

  async byEmail(db, emails) {
    const members = await db.user.findMany({
      where: { email: { in: emails } },
      include: WITH_INVITER,
    });
    return new Map(members.map((member) => [member.email, member]));
  }

  /** Reads a member, and holds off other changes to her until `tx` ends. */
  async lock(tx, id) {
    const [member] = await tx.rows`
      SELECT * FROM users WHERE id = ${id}::uuid AND status <> 'deleted'
      FOR NO KEY UPDATE`;
    if (!member) throw notFound('member');
    return member;
  }

  #change(tx, id, data) {
    return tx.user.update({ where: { id }, data });
  }

  suspend(tx, id, admin, note) {
    return this.#change(tx, id, {
      status: 'suspended',
      suspendedAt: this.clock.now(),
      suspendedBy: admin.id,
      suspensionNote: note,
    });
  }

  restore(tx, id) {
    return this.#change(tx, id, {
      status: 'active',
      suspendedAt: null,
      suspendedBy: null,
      suspensionNote: null,
    });
  }

  /** A rank below every admin's. It is a count, so no clock can upset it. */
  async #lowestRank(tx) {
    const [{ rank }] = await tx.rows`
      SELECT coalesce(max("adminRank"), 0) + 1 AS rank FROM users WHERE role = 'admin'`;
    return rank;
  }

  async promote(tx, id) {
    const adminRank = await this.#lowestRank(tx);
    return this.#change(tx, id, { role: 'admin', adminRank });
  }

  demote(tx, id) {
    return this.#change(tx, id, { role: 'member', adminRank: null });
  }

  setPasswordHash(tx, id, passwordHash) {
    return this.#change(tx, id, { passwordHash });
  }

  setEmail(tx, { id, displayName, formerEmails, email: former }, email) {
    return this.#change(tx, id, {
      email,
      formerEmails: union(formerEmails, [former]),
      sharedEmail: null,
      searchText: searchTextOf(displayName, email),
    }).catch(refuseTakenEmail('Another account has that email.'));
  }

  rememberPayoutEmail(tx, id, payoutEmail) {
    return this.#change(tx, id, { payoutEmail });
  }

  /** Whether her balance could take the change. Only the ledger calls this. */
  async addToBalance(tx, id, cents) {
    const { count } = await tx.user.updateMany({
      where: { id, creditCents: { gte: -cents } },
      data: { creditCents: { increment: cents } },
    });
    return count > 0;
  }

  async readProfile(id) {
    const member = await this.db.user.findUnique({
      where: { id, status: 'active' },
      include: { inviter: PERSON_COLUMNS },
    });
    if (!member) throw notFound('member');
    const completed = (side) =>
      this.db.rental.count({ where: { [side]: id, status: 'completed' } });
    return {
      ...member,
      joinedAt: member.createdAt,
      inviterName: member.inviter?.displayName ?? null,
      completedRentals:
        (await completed('borrowerId')) + (await completed('lenderId')),
    };
  }

  updateProfile(member, profile) {
    return this.writes.by(member, async (tx) => {
      const { email, ...latest } = await this.lock(tx, member.id);
      await this.media.requirePhotos(
        tx,
        'avatarUrl',
        [profile.avatarUrl],
        member.id,
      );
      const displayName = profile.displayName ?? latest.displayName;
      return this.#change(tx, member.id, {
        displayName,
        country: profile.country ?? undefined,
        avatarUrl: profile.avatarUrl,
        searchText: searchTextOf(displayName, email),
      });
    });
  }

  /** Her row stays, nameless, for the ledger and others' rentals to point at. */
  async erase(tx, { id }) {
    await this.refuseIfLastAdmin(tx, id);
    await this.#change(tx, id, {
      status: 'deleted',
      email: id,
      formerEmails: [],
      sharedEmail: null,
      displayName: 'Former member',
      passwordHash: '',
      country: '',
      searchText: '',
      avatarUrl: null,
      payoutEmail: null,
    });
  }

  async list(admin, page) {
    const members = await readPage(this.db.user, page, {
      where: {
        ...NOT_DELETED,
        invitedBy: page.invitedBy ?? undefined,
        AND: matchingPeople(page.q),
      },
      include: WITH_INVITER,
      order: NEWEST_FIRST,
    });
    return mapPage(members, (member) => asSeenByAdmin(admin, member));
  }

  async read(db, admin, id) {
    const member = await db.user.findUnique({
      where: { id, ...NOT_DELETED },
      include: { ...WITH_INVITER, suspender: PERSON_COLUMNS },
    });
    if (!member) throw notFound('member');
    return asSeenByAdmin(admin, member);
  }

  /** Each half is read from an index alone. */
  async count() {
    const [{ total }] = await this.db.rows`
      SELECT (SELECT count(*) FROM users) - (SELECT count(*) FROM users WHERE status = 'deleted') AS total`;
    return total;
  }

  /** The answer holds until `tx` ends, as all who ask take turns. */
  async activeAdminIds(tx) {
    await takeTurn(tx, 'admins');
    const admins = await tx.user.findMany({
      where: ACTIVE_ADMIN,
      select: { id: true },
    });
    return admins.map(({ id }) => id);
  }

  async hasOtherAdmin(db, { id }) {
    return (
      (await db.user.count({ where: { ...ACTIVE_ADMIN, id: { not: id } } })) > 0
    );
  }

  /** An admin decides a case of her own only when there is no one else to. */
  async refuseOwnCase(tx, admin) {
    if (await this.hasOtherAdmin(tx, admin)) {
      throw forbidden('This concerns you, so another admin must decide.');
    }
  }

  async refuseIfLastAdmin(tx, id) {
    const adminIds = await this.activeAdminIds(tx);
    if (adminIds.length === 1 && adminIds[0] === id) {
      throw conflict('The club needs an admin. Promote another member first.');
    }
  }
}
