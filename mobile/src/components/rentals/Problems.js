import { dateAndTime } from '../../utils/wording';
import { Stack } from '../layout';
import { Quiet, Text } from '../ui';

export const Statement = ({ heading, text, at }) => (
  <Stack gap={4}>
    <Text variant="strong">{heading}</Text>
    {text ? <Text selectable>{text}</Text> : null}
    {at ? <Quiet>{dateAndTime(at)}</Quiet> : null}
  </Stack>
);

function headingOf({ by, at }, rental) {
  if (by === 'club') return 'From the club';
  const then = rental.timeline.filter((event) => event.at <= at).pop();
  const isAnswer = by === 'lender' && then?.status === 'claimed';
  return `${rental[by].displayName} ${isAnswer ? 'answered the claim' : 'reported a problem'}`;
}

/** What each side has told the club about a rental. */
export const Problems = ({ rental }) =>
  rental.problems.map((problem) => (
    <Statement
      key={`${problem.by} ${problem.at}`}
      heading={headingOf(problem, rental)}
      text={problem.note}
      at={problem.at}
    />
  ));
