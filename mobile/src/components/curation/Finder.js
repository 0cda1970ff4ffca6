import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useRead } from '../../hooks/useRead';
import { useSettled } from '../../hooks/useSettled';
import { SearchBox } from '../form';
import { Loaded } from '../layout';
import { Quiet } from '../ui';

/** A search box over the first few matches, for choosing inside a form. */
export function Finder({ label, sourceFor, renderMatch }) {
  const [text, setText] = useState('');
  const matches = useRead({
    ...sourceFor({ q: useSettled(text), limit: 6 }),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <SearchBox label={label} value={text} onChangeText={setText} />
      <Loaded query={matches}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(renderMatch)
          ) : (
            <Quiet>Nothing matches. Try fewer words.</Quiet>
          )
        }
      </Loaded>
    </>
  );
}
