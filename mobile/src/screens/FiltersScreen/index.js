import { checkSearch } from '../../api/listings';
import {
  ChoiceField,
  Form,
  SubmitButton,
  TextField,
} from '../../components/form';
import { Screen } from '../../components/layout';
import { Button } from '../../components/ui';
import { Category, Condition } from '../../generated/enums';
import { ListingSearchForm } from '../../generated/forms';
import { useServerForm } from '../../hooks/useServerForm';
import { useSearchFilters } from '../../stores/searchFilters';
import { DatesField } from './components/DatesField';
import { SeveralField } from './components/SeveralField';

const { cursor, limit, q, sort, lenderId, ...RULES } = ListingSearchForm;

export function FiltersScreen({ navigation }) {
  const { filters } = useSearchFilters();

  function apply(chosen) {
    useSearchFilters.setState({ filters: chosen });
    navigation.popTo('Tabs', { screen: 'Search' });
  }

  const form = useServerForm({
    rules: RULES,
    defaults: filters,
    submit: checkSearch,
    onDone: (_, chosen) => apply(chosen),
  });

  return (
    <Screen
      title="Filters"
      closes
      actions={
        <Button
          compact
          kind="link"
          label="Clear all"
          onPress={() => apply({})}
        />
      }
    >
      <Form form={form}>
        <SeveralField name="designer" />
        <ChoiceField name="category" values={Category} />
        <SeveralField name="size" />
        <SeveralField name="colour" />
        <ChoiceField name="condition" values={Condition} />
        <TextField name="minCents" hint="For 7 days." />
        <TextField name="maxCents" hint="For 7 days." />
        <DatesField />
        <SubmitButton label="Show results" />
      </Form>
    </Screen>
  );
}
