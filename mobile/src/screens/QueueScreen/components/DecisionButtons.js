import { Row } from '../../../components/layout';
import { ActionButton } from '../../../components/ui';
import { decide, decisionsFor } from '../decisions';
import { styles } from '../QueueScreen.styles';

/** Other props are `useAction`'s. */
export const DecisionButtons = ({ entries, showsCounts, ...action }) => (
  <Row wrap gap={8}>
    {decisionsFor(entries).map(
      ({ verdict, label, countedLabel, kind, subjects, question }) => (
        <ActionButton
          key={verdict}
          compact
          kind={kind}
          label={showsCounts && kind !== 'danger' ? countedLabel : label}
          question={question}
          write={() => decide(verdict, subjects)}
          style={kind !== 'danger' && styles.stretched}
          {...action}
        />
      ),
    )}
  </Row>
);
