import { Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';

export function HomeScreen() {
  return (
    <Screen title="Home" width="grid">
      <EmptyState
        icon="shirt-outline"
        title="No listings yet — be the first to lend."
      />
    </Screen>
  );
}
