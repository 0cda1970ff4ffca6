import { decideReport, openReports } from '../../api/curation';
import { PagedList, Row, Screen } from '../../components/layout';
import { PieceRow } from '../../components/listings/PieceRow';
import {
  ActionButton,
  Button,
  EmptyState,
  Panel,
  Quiet,
  Text,
} from '../../components/ui';
import { usePages } from '../../hooks/useRead';
import { shortDate } from '../../services/wording';

const TAKE_DOWN = {
  title: 'Take this listing down?',
  detail: 'It is hidden for good. Rentals already accepted carry on.',
  yes: 'Yes, take it down',
  isDestructive: true,
};

export const ReportsScreen = ({ navigation }) => (
  <Screen title="Reported listings" width="list" hasOwnScroll>
    <PagedList
      pages={usePages(openReports)}
      empty={
        <EmptyState
          icon="flag-outline"
          title="No open reports"
          detail="Members can report a piece from its page."
        />
      }
      renderItem={({ id, listing, reporter, reason, createdAt }) => (
        <Panel>
          <PieceRow piece={listing}>
            <Quiet>{`Reported by ${reporter.displayName} · ${shortDate(createdAt)}`}</Quiet>
          </PieceRow>
          <Text>{reason}</Text>
          <Row wrap gap={8}>
            <Button
              compact
              kind="secondary"
              label="See piece"
              onPress={() => navigation.navigate('Item', { id: listing.id })}
            />
            <ActionButton
              compact
              kind="secondary"
              label="Dismiss"
              write={() => decideReport(id, 'dismiss')}
            />
            <ActionButton
              compact
              kind="danger"
              label="Take down"
              question={TAKE_DOWN}
              write={() => decideReport(id, 'take-down')}
            />
          </Row>
        </Panel>
      )}
    />
  </Screen>
);
