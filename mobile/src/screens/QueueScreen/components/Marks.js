import { Row } from '../../../components/layout';
import { Pill } from '../../../components/ui';
import { labelOf } from '../../../utils/labels';

const STAGE_TONES = {
  toTell: 'accent',
  told: 'accent',
  expired: 'caution',
  joined: 'good',
  rejected: 'bad',
};

export const isMemberAlready = ({ isMember, stage }) =>
  isMember && stage !== 'joined';

export const StagePill = ({ stage }) => (
  <Pill label={labelOf(stage)} tone={STAGE_TONES[stage]} />
);

/** What an admin should know before she decides. */
export function Marks({ entry, showsStage }) {
  const cautions = [
    isMemberAlready(entry) && 'Already a member',
    entry.sharesMailbox && 'Shared mailbox',
    entry.sharesHandle && 'Shared handle',
  ].filter(Boolean);
  if (!showsStage && cautions.length === 0) return null;
  return (
    <Row wrap gap={6}>
      {showsStage && <StagePill stage={entry.stage} />}
      {cautions.map((label) => (
        <Pill key={label} label={label} tone="caution" />
      ))}
    </Row>
  );
}
