import { decideApplicants } from '../../../api/entry';
import { Row } from '../../../components/layout';
import { ActionButton, Button, Quiet } from '../../../components/ui';
import { Stage } from '../../../generated/enums';
import { showToast } from '../../../stores/overlays';
import { counted } from '../../../utils/wording';
import { outcomeOf } from '../outcomes';
import { styles } from '../QueueScreen.styles';

/** Each decision, and the stages that it is offered for. */
const DECISIONS = [
  {
    verdict: 'delete',
    label: 'Delete',
    kind: 'danger',
    stages: Stage,
    detail:
      'Their applications are erased, and any unused code stops working. This cannot be undone.',
  },
  {
    verdict: 'reject',
    label: 'Reject',
    kind: 'danger',
    stages: ['waiting', 'toTell', 'told', 'expired'],
    detail: 'Any unused code stops working. You can still approve them later.',
  },
  { verdict: 'untold', label: 'Mark not told', stages: ['told'] },
  { verdict: 'told', label: 'Mark told', kind: 'primary', stages: ['toTell'] },
  {
    verdict: 'approve',
    label: 'Approve',
    kind: 'primary',
    stages: ['waiting', 'expired', 'rejected'],
  },
];

export function DecisionBar({ selection }) {
  const { entries } = selection;
  const applicants = counted(entries.length, 'applicant');
  const count = entries.length.toLocaleString();

  function untickTheGone({ message, status, fields }) {
    if (status === 404) selection.drop(Object.keys(fields));
    showToast(
      status === 404
        ? 'Someone you ticked has left the waitlist, and is now unticked. Press again.'
        : message,
      'bad',
    );
  }

  return (
    <>
      <Row spread>
        <Quiet role="status">{`${count} selected`}</Quiet>
        <Button
          compact
          kind="link"
          label="Clear selection"
          onPress={selection.clear}
        />
      </Row>
      <Row wrap gap={8}>
        {DECISIONS.filter(({ stages }) =>
          entries.some(({ stage }) => stages.includes(stage)),
        ).map(({ verdict, label, kind, detail }) => (
          <ActionButton
            key={verdict}
            compact
            kind={kind}
            label={detail ? label : `${label} ${count}`}
            question={
              detail && {
                title: `${label} ${applicants}?`,
                detail,
                yes: `${label} ${count}`,
              }
            }
            write={() =>
              decideApplicants(
                verdict,
                entries.map(({ id }) => id),
              )
            }
            onDone={({ items }) => {
              showToast(...outcomeOf(verdict, items));
              selection.clear();
            }}
            onError={untickTheGone}
            style={!detail && styles.mainDecision}
          />
        ))}
      </Row>
    </>
  );
}
