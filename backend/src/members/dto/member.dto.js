import { Country, Id, Text } from '../../ground/contract/fields.js';
import { SearchPageQuery } from '../../ground/contract/paging.js';
import {
  arrayOf,
  enumOf,
  instant,
  maybe,
  pageOf,
  shape,
  text,
  uuid,
  whole,
} from '../../ground/contract/replies.js';
import { fold } from '../../ground/contract/text.js';
import { PhotoUrl } from '../../media/dto/media.dto.js';
import { MEMBER_ACTIONS } from '../powers.js';

const isNotTheClubs = (name) =>
  !/^(the)?(clubsupport.*|support(team)?|peerpeer.*|formermember)$/.test(
    fold(name).replace(/[^\p{L}\p{N}]/gu, ''),
  );

const isVisible = (name) =>
  /[\p{L}\p{N}\p{Extended_Pictographic}]/u.test(
    name.replace(/\p{Default_Ignorable_Code_Point}/gu, ''),
  );

export const DisplayName = (options) =>
  Text('Display name', {
    max: 60,
    rules: [
      [isVisible, 'needs at least one letter'],
      [isNotTheClubs, 'could be mistaken for the club. Choose another'],
    ],
    ...options,
  });

export class ProfileDto {
  @DisplayName({ optional: true })
  displayName;

  @Country({ optional: true })
  country;

  @PhotoUrl('Photo')
  avatarUrl;
}

export class MemberQuery extends SearchPageQuery {
  @Id('Invited by', { optional: true })
  invitedBy;
}

export class MemberExportQuery {
  @Text('Search', { max: 100, optional: true })
  q;
}

/** All that one member may see of another. */
export const Person = shape('Person', {
  id: uuid,
  displayName: text,
  country: text,
  avatarUrl: maybe(text),
});

export const Profile = shape('Profile', {
  ...Person.fields,
  joinedAt: instant,
  inviterName: maybe(text),
  completedRentals: whole,
});

export const PERSON_COLUMNS = {
  select: { id: true, displayName: true, country: true, avatarUrl: true },
};

const accountFields = {
  ...Person.fields,
  email: text,
  role: enumOf('Role', ['member', 'admin']),
  invitedBy: maybe(uuid),
  createdAt: instant,
};

export const User = shape('User', {
  ...accountFields,
  creditCents: whole,
  payoutEmail: maybe(text),
});

export const Member = shape('Member', {
  ...accountFields,
  status: enumOf('MemberStatus', ['active', 'suspended']),
  // For one from the waitlist, the admin who approved her.
  inviter: maybe(Person),
  // The kind of code that she came in with.
  joinedBy: maybe(
    enumOf('InviteOrigin', ['founder', 'personal', 'waitlist', 'club']),
  ),
  // What the admin who asks may do to her.
  actions: arrayOf(enumOf('MemberAction', MEMBER_ACTIONS)),
});

export const MemberPage = pageOf(Member);
