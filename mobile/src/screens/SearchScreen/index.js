import { keepPreviousData } from '@tanstack/react-query';
import { search } from '../../api/listings';
import { SearchBox } from '../../components/form';
import { Row, Stack } from '../../components/layout';
import { GridScreen } from '../../components/listings/GridScreen';
import { BagButton } from '../../components/rentals/BagButton';
import { Button, IconButton, Segments } from '../../components/ui';
import { Sort } from '../../generated/enums';
import { usePages } from '../../hooks/useRead';
import { useSettled } from '../../hooks/useSettled';
import { useSearchFilters } from '../../stores/searchFilters';

const clear = () => useSearchFilters.setState({ text: '', filters: {} });

const NO_MATCHES = {
  title: 'No matches — clear filters',
  children: <Button kind="secondary" label="Clear filters" onPress={clear} />,
};
const NO_PIECES = {
  title: 'Nothing to search yet',
  detail: 'Pieces appear here as members list them.',
};

export function SearchScreen() {
  const { text, sort, filters } = useSearchFilters();
  const q = useSettled(text);
  const results = usePages({
    ...search({ ...filters, q, sort }),
    placeholderData: keepPreviousData,
  });
  const filterCount = Object.values(filters).filter(
    (value) => value !== null,
  ).length;

  const header = (
    <>
      <Row>
        <Stack grow>
          <SearchBox
            label="Search pieces"
            value={text}
            onChangeText={(typed) => useSearchFilters.setState({ text: typed })}
          />
        </Stack>
        <IconButton
          icon="options-outline"
          label="Filters"
          count={filterCount}
          to="Filters"
        />
      </Row>
      <Segments
        label="Sort"
        values={Sort}
        chosen={sort}
        onPress={(chosen) => useSearchFilters.setState({ sort: chosen })}
      />
    </>
  );
  const empty = q || filterCount > 0 ? NO_MATCHES : NO_PIECES;

  return (
    <GridScreen
      title="Search"
      actions={<BagButton />}
      pages={results}
      header={header}
      empty={{ icon: 'search-outline', ...empty }}
      dates={
        filters.from && { from: filters.from, to: filters.to ?? undefined }
      }
    />
  );
}
