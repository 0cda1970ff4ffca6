import {
  ChangesTo,
  Choice,
  Email,
  ID_ITEM,
  List,
  Text,
  Whole,
} from '../../ground/contract/fields.js';
import { PageQuery } from '../../ground/contract/paging.js';
import {
  arrayOf,
  day,
  enumOf,
  flag,
  instant,
  maybe,
  pageOf,
  shape,
  text,
  uuid,
  whole,
} from '../../ground/contract/replies.js';
import { InviteStatus } from '../../invites/dto/invite.dto.js';
import { emailsIn } from '../entry-search.js';
import { STAGES_OF } from '../stages.js';

const WaitlistStatus = enumOf('WaitlistStatus', Object.keys(STAGES_OF));
export const Stage = enumOf('Stage', Object.values(STAGES_OF).flat());
const StageFilter = enumOf('StageFilter', [...Stage.values, 'all']);

export class ApplicationDto {
  @Email()
  email;

  @Text('Name', { max: 100 })
  name;

  @Text('Social handle', { max: 500, optional: true })
  handle;

  @Text('About you', { max: 300, multiline: true, optional: true })
  about;
}

@ChangesTo(ApplicationDto)
export class ApplicationChangesDto {}

export class TicketDto {
  @Text('Ticket', { max: 100 })
  ticket;
}

export class StandingDto {
  // Without one, the cookie's is read.
  @Text('Ticket', { max: 100, optional: true })
  ticket;
}

@ChangesTo(ApplicationDto)
export class CorrectionDto extends TicketDto {}

const Search = () =>
  Text('Search', {
    max: 90_000,
    optional: true,
    rules: [
      [
        (text) => text.length <= 200 || emailsIn(text).length > 0,
        'can have at most 200 characters, unless it is a list of emails',
      ],
    ],
  });

export class QueueQuery extends PageQuery {
  @Search()
  q;

  @Choice('Status', WaitlistStatus, { optional: true })
  status;

  @Choice('Stage', StageFilter, { optional: true })
  stage;

  // By expiry, only entries whose code still works are listed.
  @Choice('Sort', enumOf('QueueSort', ['arrival', 'expiry']), {
    optional: true,
  })
  sort;
}

export class MatchesQuery {
  @Choice('Stage', StageFilter, { optional: true })
  stage;

  @Search()
  q;
}

export class ExportDto extends MatchesQuery {
  @List('Selection', ID_ITEM, { min: 1, max: 2000, optional: true })
  ids;
}

export class NextApplicantsDto {
  @Whole('How many', { min: 1, max: 1000 })
  count;
}

export class SelectionDto {
  @List('Selection', ID_ITEM, { min: 1, max: 100 })
  ids;
}

export const Place = shape('Place', {
  // Without one, the club has answered.
  position: maybe(whole),
  ticket: maybe(text),
  link: maybe(text),
});

export const PrivateLink = shape('PrivateLink', { link: text });

export const Standing = shape('Standing', {
  email: text,
  name: text,
  handle: maybe(text),
  about: maybe(text),
  status: WaitlistStatus,
  position: maybe(whole),
  code: maybe(text),
  codeStatus: maybe(InviteStatus),
  inviterName: maybe(text),
  expiresAt: maybe(instant),
  link: text,
  // For her friends.
  plainLink: text,
});

export const WaitlistEntry = shape('WaitlistEntry', {
  id: uuid,
  email: text,
  name: text,
  handle: maybe(text),
  about: maybe(text),
  status: WaitlistStatus,
  stage: Stage,
  profileUrl: maybe(text),
  isMember: flag,
  // With another entry.
  sharesMailbox: flag,
  sharesHandle: flag,
  // The account that came of it, which need not have her email.
  member: maybe(
    shape('JoinedMember', { id: uuid, displayName: text, email: text }),
  ),
  code: maybe(text),
  codeStatus: maybe(InviteStatus),
  link: maybe(text),
  expiresAt: maybe(instant),
  // The last whole day on which her code works.
  lastDay: maybe(day),
  decidedBy: maybe(uuid),
  decidedAt: maybe(instant),
  createdAt: instant,
});

export const QueuePage = pageOf(WaitlistEntry, {
  counts: shape('QueueCounts', {
    ...Object.fromEntries(Stage.values.map((stage) => [stage, whole])),
    invited: whole,
  }),
});

export const Decisions = shape('Decisions', {
  items: arrayOf(
    shape('DecidedEntry', { ...WaitlistEntry.fields, previousStage: Stage }),
  ),
});

export const Matches = shape('Matches', {
  items: arrayOf(shape('Match', { id: uuid, name: text, stage: Stage })),
  // Those in the search that no entry has.
  unknownEmails: arrayOf(text),
});

export const Glance = shape('Glance', {
  members: whole,
  approved: whole,
  joined: whole,
  weeks: arrayOf(
    shape('Week', { from: day, applications: whole, joins: whole }),
  ),
});
