import { changeClub } from '../../../api/club';
import { Form, SubmitButton, TextField } from '../../../components/form';
import { DraftNotice } from '../../../components/form/DraftNotice';
import { RULES_TITLE } from '../../../components/rules/HouseRules';
import { Heading, Panel } from '../../../components/ui';
import { ClubForm } from '../../../generated/forms';
import { useEditorForm } from '../../../hooks/useEditorForm';
import { styles } from '../ClubScreen.styles';

const RULES = { rules: { ...ClubForm.rules, required: true } };

export function RulesEditor({ rules }) {
  const form = useEditorForm('house rules', {
    rules: RULES,
    defaults: { rules },
    sendsChangesOnly: true,
    submit: changeClub,
    done: 'House rules saved',
    onDone: (club) =>
      form.reset({ rules: club.rules }, { keepDirtyValues: false }),
  });
  return (
    <Panel>
      <Heading>{RULES_TITLE}</Heading>
      <Form form={form} label={RULES_TITLE}>
        <DraftNotice form={form} />
        <TextField
          name="rules"
          multiline
          style={styles.rules}
          hint="Anyone can read this, and new members accept it by joining. Rewording it changes no fee or deadline."
        />
        <SubmitButton label="Save rules" />
      </Form>
    </Panel>
  );
}
