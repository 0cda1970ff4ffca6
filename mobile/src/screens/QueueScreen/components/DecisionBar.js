import { decideApplicants } from '../../../api/entry';
import { Row } from '../../../components/layout';
import { ActionButton } from '../../../components/ui';
import { counted } from '../../../services/wording';

export function DecisionBar({ ids, status, onDecided }) {
  const applicants = counted(ids.length, 'applicant');
  const shared = { onDone: onDecided, style: { flex: 1 } };
  return (
    <Row>
      {status !== 'rejected' && (
        <ActionButton
          {...shared}
          kind="danger"
          label={`Reject ${ids.length}`}
          question={{
            title: `Reject ${applicants}?`,
            detail:
              'Any unused code stops working. You can still approve them later.',
            yes: 'Reject',
            isDestructive: true,
          }}
          write={() => decideApplicants('reject', ids)}
          done={`Rejected ${applicants}`}
        />
      )}
      <ActionButton
        {...shared}
        label={`Approve ${ids.length}`}
        write={() => decideApplicants('approve', ids)}
        done={`Approved ${applicants}. The codes are under Invited.`}
      />
    </Row>
  );
}
