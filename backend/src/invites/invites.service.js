import { Inject, Injectable } from '@nestjs/common';
import { isAdmin } from '../ground/contract/access.js';
import { NEWEST_FIRST, readPage } from '../ground/contract/paging.js';
import { batchedLookUp } from '../ground/database/batched-look-up.js';
import { afterCommit, Database, sql } from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { conflict, invalid, notFound } from '../ground/faults/refusals.js';
import { RateLimits } from '../ground/limits/rate-limits.js';
import { PERSON_COLUMNS } from '../members/dto/member.dto.js';
import { MembersService } from '../members/members.service.js';
import { after, Clock, DAY_MS } from '../ground/time/clock.js';
import { Settings } from '../ground/settings.js';
import { Writes } from '../ground/writes/writes.js';
import {
  bareCode,
  CODE_DAYS,
  CODES_PER_MEMBER,
  inviteStatus,
  newCode,
} from './invite-code.js';

const VALID_MS = CODE_DAYS * DAY_MS;

const noLongerValid = () => invalid('code', 'Invite code no longer valid');
const personalTo = ({ id }) => ({ createdBy: id, origin: 'personal' });
/** Her own and those she made for the club. An approval is not hers, and stands whatever becomes of her. */
const madeBy = ({ id }) => ({
  createdBy: id,
  origin: { in: ['personal', 'club'] },
});

@Injectable()
export class InvitesService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Settings) settings;
  @Inject(RateLimits) limits;
  @Inject(MembersService) members;
  @Inject(Writes) writes;
  @Inject(Publisher) publisher;

  findInvitation = batchedLookUp(
    this,
    { code: 'text' },
    () => sql`
      SELECT id, "createdBy", "usedBy", revoked, "expiresAt", origin, origin = 'founder' AS "isFounding",
        (SELECT "displayName" FROM users WHERE id = i."createdBy" AND status = 'active') AS "inviterName",
        (SELECT name FROM waitlist_entries WHERE "inviteId" = i.id) AS "guestName"
      FROM invite_codes i WHERE i.code = asked.code`,
  );

  linkTo(code) {
    return this.settings.appLink(`invite/${code}`);
  }

  describe(invite) {
    return {
      ...invite,
      status: inviteStatus(invite, this.clock.now()),
      link: this.linkTo(invite.code),
    };
  }

  #stillActive() {
    return {
      usedBy: null,
      revoked: false,
      expiresAt: { gt: this.clock.now() },
    };
  }

  /** Finds an active code without spending it. Only one that was never issued counts as a guess. */
  async check(code, network) {
    const invite = await this.findInvitation({ code });
    await this.limits.judgeGuess(network, Boolean(invite));
    if (!invite || inviteStatus(invite, this.clock.now()) !== 'active')
      throw noLongerValid();
    return invite;
  }

  /** Holds an active code until `tx` ends, so that only one sign-up gets it. */
  async reserve(tx, id) {
    const [invite] = await tx.rows`
      SELECT * FROM invite_codes WHERE id = ${id}::uuid FOR NO KEY UPDATE`;
    if (inviteStatus(invite, this.clock.now()) !== 'active')
      throw noLongerValid();
  }

  /** Has the screens that list these codes read them again. */
  #announce(tx, invites) {
    const creators = new Set(
      invites.flatMap(({ createdBy }) => createdBy ?? []),
    );
    if (creators.size > 0)
      afterCommit(tx, () =>
        this.publisher.tell([...creators], 'invite:update'),
      );
    if (invites.some(({ origin }) => origin === 'club'))
      afterCommit(tx, this.publisher.nudgeAdmins);
  }

  spend(tx, invite, usedBy) {
    this.#announce(tx, [invite]);
    return tx.inviteCode.update({ where: { id: invite.id }, data: { usedBy } });
  }

  async issue(tx, source, count = 1) {
    const createdAt = this.clock.now();
    const expiresAt = after(createdAt, VALID_MS);
    const data = Array.from({ length: count }, () => ({
      code: newCode(),
      ...source,
      createdAt,
      expiresAt,
    }));
    const invites = await tx.inviteCode.createManyAndReturn({ data });
    this.#announce(tx, invites);
    return invites.map((invite) => this.describe(invite));
  }

  /** Expires those of the matching codes that are still active, and counts them. */
  async #expire(tx, where) {
    const expired = await tx.inviteCode.updateManyAndReturn({
      where: { ...where, ...this.#stillActive() },
      data: { revoked: true, expiresAt: this.clock.now() },
      select: { createdBy: true, origin: true },
    });
    this.#announce(tx, expired);
    return expired.length;
  }

  expireCodes(tx, ids) {
    return this.#expire(tx, { id: { in: ids } });
  }

  expireClubCodes(tx, codes) {
    return this.#expire(tx, { origin: 'club', code: { in: codes } });
  }

  expireOwnCodes(tx, id) {
    return this.#expire(tx, madeBy({ id }));
  }

  async withdrawLabelled(tx, labels) {
    const where = { origin: 'club', label: { in: labels } };
    await this.#expire(tx, where);
    await tx.inviteCode.updateMany({ where, data: { label: null } });
  }

  async erase(tx, { id, email }) {
    await this.expireOwnCodes(tx, id);
    await tx.inviteCode.updateMany({
      where: {
        OR: [
          personalTo({ id }),
          { usedBy: id },
          { origin: 'club', label: email },
        ],
      },
      data: { label: null },
    });
  }

  /** The code that makes the first admin, or null once there is one. */
  founderInvite() {
    return this.db.atomically(async (tx) => {
      if ((await this.members.activeAdminIds(tx)).length > 0) return null;
      const founder = { createdBy: null, origin: 'founder' };
      const open = await tx.inviteCode.findFirst({
        where: { ...founder, ...this.#stillActive() },
      });
      return open ? this.describe(open) : (await this.issue(tx, founder))[0];
    });
  }

  async #remaining(db, member) {
    if (isAdmin(member)) return null;
    const created = await db.inviteCode.count({ where: personalTo(member) });
    return Math.max(0, CODES_PER_MEMBER - created);
  }

  create(member, label) {
    return this.writes.by(member, async (tx) => {
      await this.members.lock(tx, member.id);
      if ((await this.#remaining(tx, member)) === 0) {
        throw conflict(
          `You have created all ${CODES_PER_MEMBER} of your invites.`,
        );
      }
      const origin = isAdmin(member) ? 'club' : 'personal';
      return (await this.issue(tx, { createdBy: member.id, origin, label }))[0];
    });
  }

  async list(member, page) {
    const hers = isAdmin(member) && !page.personal ? madeBy : personalTo;
    const { items, nextCursor } = await readPage(this.db.inviteCode, page, {
      where: { ...hers(member), label: page.label ?? undefined },
      include: { guest: PERSON_COLUMNS },
      order: NEWEST_FIRST,
    });
    return {
      items: items.map((invite) => this.describe(invite)),
      nextCursor,
      remaining: await this.#remaining(this.db, member),
    };
  }

  /** For her record: the club's batch that let her in, and her codes that still work. */
  async concerning(member) {
    const codes = this.db.inviteCode;
    const live = { createdBy: member.id, ...this.#stillActive() };
    const [joinedWith, liveCodes, liveClubCodes] = await Promise.all([
      codes.findFirst({ where: { usedBy: member.id, origin: 'club' } }),
      codes.findMany({
        where: { ...live, origin: 'personal' },
        orderBy: { id: 'asc' },
      }),
      codes.count({ where: { ...live, origin: 'club' } }),
    ]);
    return { batchLabel: joinedWith?.label ?? null, liveCodes, liveClubCodes };
  }

  revoke(member, typedCode) {
    const where = {
      code: bareCode(typedCode),
      OR: [
        personalTo(member),
        ...(isAdmin(member) ? [{ origin: 'club' }] : []),
      ],
    };
    return this.writes.by(member, async (tx) => {
      await this.#expire(tx, where);
      const invite = await tx.inviteCode.findUnique({ where });
      if (!invite) throw notFound('invite');
      if (invite.usedBy) throw conflict('That invite has already been used.');
      return this.describe(invite);
    });
  }
}
