import { useRead } from '../../hooks/useRead';
import { isShowable, Placeholder } from './Loaded';
import { Screen } from './Screen';

/** For a screen whose frame depends on its data. `children` draws the whole `Screen`. */
export function LoadedScreen({ query, children, ...frame }) {
  if (isShowable(query)) return children(query.data);
  return (
    <Screen {...frame}>
      <Placeholder query={query} />
    </Screen>
  );
}

function Editing({ source, ...props }) {
  // Its own fresh copy: a form started from the cache could save stale values.
  const query = useRead({
    queryKey: [...source.queryKey, 'editing'],
    meta: { isFleeting: true },
    subscribed: true,
    staleTime: Infinity,
    gcTime: 0,
  });
  // It is read again only when a save finds it stale, and the editor then starts afresh.
  return (
    <LoadedScreen key={query.dataUpdatedAt} closes query={query} {...props} />
  );
}

/** Draws an editor for what `source` names or, with none, for something new. */
export const EditorScreen = (props) =>
  props.source ? <Editing {...props} /> : props.children();
