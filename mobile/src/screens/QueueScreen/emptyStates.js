import { labelOf } from '../../utils/labels';

const EMPTY = {
  waiting: {
    title: 'No one is waiting',
    detail:
      'New applicants appear here, oldest first. You can also import a list.',
  },
  toTell: {
    title: 'No one to tell',
    detail: 'Approved applicants wait here until they have their code.',
  },
  told: {
    title: 'No one is told yet',
    detail: 'Those who have their code, and have not used it, are here.',
  },
  expired: {
    title: 'No code has expired',
    detail: 'Approving one again makes her a new code.',
  },
  joined: {
    title: 'No one has joined yet',
    detail: 'Applicants move here when they create an account.',
  },
  rejected: {
    title: 'No one is rejected',
    detail: 'A rejected applicant can be reopened or approved from here.',
  },
};

export function emptyStateOf({ stage, q }) {
  if (!q) return { icon: 'hourglass-outline', ...EMPTY[stage] };
  return {
    icon: 'search',
    title: 'No one matches',
    detail:
      stage === 'all'
        ? 'Try a name, an email, a handle, a code or words from her line. You can also paste a list of emails.'
        : `No match is under ${labelOf(stage)}. Choose All to look in every stage.`,
  };
}
