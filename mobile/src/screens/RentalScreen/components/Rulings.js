import { ruleOn } from '../../../api/renting';
import { FormSheetButton, TextField } from '../../../components/form';
import { Row } from '../../../components/layout';
import { Heading, Panel, Text } from '../../../components/ui';
import { RulingForm } from '../../../generated/forms';

const LOOKS = {
  refund: [
    'Refund',
    'Refund the borrower',
    'She gets everything back, and the lender earns nothing.',
  ],
  complete: [
    'Complete',
    'Complete the rental',
    'The lender is paid, and the borrower gets nothing back.',
  ],
  dismiss: [
    'Dismiss',
    'Dismiss the problem',
    'The rental carries on, and its deadline starts again.',
  ],
};

const pausesThePiece = (ruling, status) =>
  ruling !== 'dismiss' && ['shipped', 'received'].includes(status);

export const Rulings = ({ rental: { id, status, rulings } }) => (
  <Panel>
    <Heading>As an admin</Heading>
    <Row wrap gap={8}>
      {rulings.map((ruling) => {
        const [label, title, effect] = LOOKS[ruling];
        return (
          <FormSheetButton
            key={ruling}
            button={{ compact: true, label }}
            title={title}
            submitLabel={title}
            rules={RulingForm}
            submit={(form) => ruleOn(id, ruling, form)}
          >
            <Text tone="quiet">{effect}</Text>
            {pausesThePiece(ruling, status) && (
              <Text tone="quiet">
                The piece is still out, so its listing will be paused.
              </Text>
            )}
            <TextField
              name="reason"
              multiline
              autoFocus
              hint="Both members will see it."
            />
          </FormSheetButton>
        );
      })}
    </Row>
  </Panel>
);
