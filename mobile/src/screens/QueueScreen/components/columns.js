import { Pill, Quiet } from '../../../components/ui';
import { displayCode } from '../../../utils/inviteCodes';
import { daysLeft, shortDate } from '../../../utils/wording';
import { isMemberAlready, StagePill } from './Marks';

const Marked = ({ mark, ...text }) => (
  <>
    <Quiet numberOfLines={1} {...text} />
    {mark ? <Pill label={mark} tone="caution" /> : null}
  </>
);

const APPLICATION = [
  {
    title: 'Name',
    flex: 3,
    cell: (entry) => (
      <Marked
        variant="label"
        tone="text"
        mark={isMemberAlready(entry) && 'Member'}
      >
        {entry.name}
      </Marked>
    ),
  },
  {
    title: 'Email',
    flex: 4,
    cell: ({ email, sharesMailbox }) => (
      <Marked mark={sharesMailbox && 'Shared'}>{email}</Marked>
    ),
  },
  {
    title: 'Handle',
    flex: 3,
    cell: ({ handle, sharesHandle }) => (
      <Marked mark={sharesHandle && 'Shared'}>{handle}</Marked>
    ),
  },
  { title: 'Her line', flex: 7, tone: 'text', cell: ({ about }) => about },
];

const APPLIED = {
  title: 'Applied',
  width: 100,
  cell: ({ createdAt }) => shortDate(createdAt),
};

// The rows of the last stage stay for a moment, so a cell may find no code.
const CODE = {
  title: 'Code',
  width: 240,
  cell: ({ code, expiresAt }) =>
    code && `${displayCode(code)} · ${daysLeft(expiresAt)}`,
};

const LAST_COLUMNS = {
  all: {
    title: 'Stage',
    width: 100,
    cell: ({ stage }) => <StagePill stage={stage} />,
  },
  toTell: CODE,
  told: CODE,
  expired: {
    title: 'Expired',
    width: 100,
    cell: ({ expiresAt }) => expiresAt && shortDate(expiresAt),
  },
  joined: {
    title: 'Joined as',
    width: 180,
    cell: ({ member }) => member?.displayName,
  },
};

export const columnsFor = (stage) => [
  ...APPLICATION,
  LAST_COLUMNS[stage] ?? APPLIED,
];
