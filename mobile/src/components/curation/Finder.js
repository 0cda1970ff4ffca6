import { keepPreviousData } from '@tanstack/react-query';
import { usePages } from '../../hooks/useRead';
import { useSearch } from '../../hooks/useSearch';
import { SearchBox } from '../form';
import { Loaded } from '../layout';
import { Button, Quiet } from '../ui';

/** A search box over its matches, for choosing inside a form. */
export function Finder({ label, sourceFor, renderMatch }) {
  const [q, box] = useSearch();
  const matches = usePages({
    ...sourceFor({ q, limit: 6 }),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <SearchBox label={label} {...box} />
      <Loaded query={matches}>
        {() =>
          matches.items.length > 0 ? (
            matches.items.map(renderMatch)
          ) : (
            <Quiet>Nothing matches. Try fewer words.</Quiet>
          )
        }
      </Loaded>
      {matches.hasNextPage && (
        <Button
          compact
          kind="link"
          label="Show more"
          busy={matches.isFetchingNextPage}
          onPress={matches.fetchNextPage}
        />
      )}
    </>
  );
}
