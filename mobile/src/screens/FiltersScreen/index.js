import { checkSearch } from '../../api/listings';
import { ChoiceField, Form, SubmitButton } from '../../components/form';
import { MoneyField } from '../../components/form/MoneyField';
import { SuggestingField } from '../../components/form/SuggestingField';
import { Screen } from '../../components/layout';
import { Button } from '../../components/ui';
import { Category, Condition } from '../../generated/enums';
import { ListingSearchForm } from '../../generated/forms';
import { useServerForm } from '../../hooks/useServerForm';
import { useSearchFilters } from '../../stores/searchFilters';
import { centsAsInput } from '../../utils/money';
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
    defaults: {
      ...filters,
      minCents: centsAsInput(filters.minCents),
      maxCents: centsAsInput(filters.maxCents),
    },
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
        <SuggestingField name="designer" />
        <ChoiceField name="category" values={Category} />
        <SeveralField name="size" />
        <SeveralField name="colour" />
        <ChoiceField name="condition" values={Condition} />
        <MoneyField name="minCents" hint="For 7 days." />
        <MoneyField name="maxCents" hint="For 7 days." />
        <DatesField />
        <SubmitButton label="Show results" />
      </Form>
    </Screen>
  );
}
