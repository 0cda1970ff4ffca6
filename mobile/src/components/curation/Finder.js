import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { usePages } from '../../hooks/useRead';
import { useSettled } from '../../hooks/useSettled';
import { SearchBox } from '../form';
import { Loaded } from '../layout';
import { Button, Quiet } from '../ui';

/** A search box over its matches, for choosing inside a form. */
export function Finder({ label, sourceFor, renderMatch }) {
  const [text, setText] = useState('');
  const matches = usePages({
    ...sourceFor({ q: useSettled(text), limit: 6 }),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <SearchBox label={label} value={text} onChangeText={setText} />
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
