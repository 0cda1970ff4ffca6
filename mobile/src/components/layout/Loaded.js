import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme';
import { Button, EmptyState, Notice } from '../ui';

function Spinner() {
  const { colours } = useTheme();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colours.accent}
      style={{ padding: 40 }}
    />
  );
}

const Retry = ({ query }) => (
  <Button
    compact
    label="Try again"
    busy={query.isFetching}
    onPress={query.refetch}
  />
);

function Gone() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="moon-outline"
      title="No longer available"
      detail="It has been paused or removed."
    >
      <Button
        compact
        label="Go to Home"
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </EmptyState>
  );
}

/** What stands in for a query's data until there is some. */
export function Placeholder({ query }) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not available offline"
        detail="This will load when you reconnect."
      />
    );
  }
  if (!query.error) return <Spinner />;
  if (query.error.status === 404) return <Gone />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="That didn't load"
      detail={query.error.message}
    >
      <Retry query={query} />
    </EmptyState>
  );
}

/** Says so when what is on screen could not be refreshed. */
export function RefreshFailure({ query }) {
  if (!query.error || !query.data) return null;
  return (
    <Notice tone="caution" text={query.error.message}>
      <Retry query={query} />
    </Notice>
  );
}

/** What has been deleted or hidden is not shown from the cache. */
export const isShowable = ({ data, error }) => data && error?.status !== 404;

export function Loaded({ query, children }) {
  if (!isShowable(query)) return <Placeholder query={query} />;
  return (
    <>
      <RefreshFailure query={query} />
      {children(query.data)}
    </>
  );
}
