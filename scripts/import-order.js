// The order in which folders may import each other, as ESLint settings.

/** A folder imports only from those after it. */
const BACKEND = [
  ['start'],
  ['accounts', 'badges', 'club'],
  ['enquiries', 'auth', 'waitlist', 'invites', 'reports', 'conversations'],
  [
    'bag',
    'days-off',
    'claims',
    'rentals',
    'collections',
    'listings',
    'stories',
  ],
  ['credits', 'payments', 'members', 'media'],
  ['rules'],
  ['ground'],
].flat();

const GROUND = [
  'writes',
  'limits',
  'secrets',
  'contract',
  'database',
  'time',
  'faults',
];

const APP = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'theme'],
  ['services'],
  ['stores', 'api'],
  ['device'],
  ['utils', 'constants'],
];

/** The one feature that writes each Prisma model. */
const WRITERS = {
  auth: 'session|passwordReset',
  badges: 'seenList',
  bag: 'bagLine',
  claims: 'fitClaim',
  club: 'houseRules',
  collections: 'collection',
  conversations: 'conversation|message',
  credits: 'creditEntry|payout',
  'days-off': 'daysOff',
  enquiries: 'enquiry|enquiryAnswer',
  invites: 'inviteCode',
  listings: 'listing|savedItem',
  media: 'media',
  members: 'user',
  payments: 'payment|localCharge',
  rentals: 'rental',
  reports: 'report',
  stories: 'story',
  waitlist: 'waitlistEntry',
};

const importingNoneOf = (folders) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: folders.map((folder) => ({
        regex: `^(\\.\\./)+${folder}(/|$)`,
        message: 'Imports run one way. See docs/architecture.md.',
      })),
    },
  ],
});

function writingOnlyTheTablesOf(folder) {
  const { [folder]: _, ...others } = WRITERS;
  const model = `[object.property.name=/^(${Object.values(others).join('|')})$/]`;
  return {
    'no-restricted-syntax': [
      'error',
      {
        selector: `MemberExpression[property.name=/^(create|update|upsert|delete)/]${model}`,
        message: 'A feature alone writes its tables. Call its service.',
      },
      {
        selector: 'MemberExpression[property.name=/^.(query|execute)Raw/]',
        message: 'SQL goes through `rows`.',
      },
    ],
  };
}

export const importOrder = [
  ...BACKEND.map((folder, place) => ({
    files: [`backend/src/${folder}/**`],
    rules: {
      ...importingNoneOf(BACKEND.slice(0, place)),
      ...(folder !== 'ground' && writingOnlyTheTablesOf(folder)),
    },
  })),
  ...GROUND.map((folder, place) => ({
    files: [`backend/src/ground/${folder}/**`],
    rules: importingNoneOf([...BACKEND, ...GROUND.slice(0, place)]),
  })),
  ...APP.map((row, place) => ({
    files: row.map((folder) => `mobile/src/${folder}/**`),
    rules: importingNoneOf(APP.slice(0, place).flat()),
  })),
];
