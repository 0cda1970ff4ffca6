import { useRoute } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { listing as listingSource, setSaved } from '../../api/listings';
import { openWithSupport } from '../../api/messages';
import { DaysOff } from '../../components/calendar/DaysOff';
import {
  LoadedScreen,
  RefreshFailure,
  Screen,
  Stack,
} from '../../components/layout';
import { Carousel } from '../../components/listings/Carousel';
import { MessageButton } from '../../components/messages/Inbox';
import { BagButton } from '../../components/rentals/BagButton';
import { FitGuarantee } from '../../components/rentals/RentalParts';
import { IconButton, Notice } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRead } from '../../hooks/useRead';
import { useMe } from '../../stores/session';
import { BorrowerBar, LenderBar } from './components/ActionBars';
import { BookingPanel } from './components/BookingPanel';
import { LenderPanel, Particulars } from './components/Particulars';
import { styles } from './ItemScreen.styles';
import { useBooking } from './useBooking';

const OVERDUE = {
  lender:
    'This piece is overdue, so nobody can book it. Once you have it back, confirm its return in Orders.',
  borrower:
    'This piece is overdue from a rental, and cannot be booked until it is back. Save it, or message its lender.',
};

function SaveButton({ listing: { id, isSaved } }) {
  const { run, isPending } = useAction(() => setSaved(id, !isSaved));
  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      tone={isSaved ? 'accent' : 'text'}
      label={isSaved ? 'Remove from saved' : 'Save'}
      disabled={!useIsOnline() || isPending}
      onPress={run}
    />
  );
}

function Item({ listing, query }) {
  const booking = useBooking(listing, useRoute().params);
  const isOwn = useMe().id === listing.lenderId;
  const isWide = useWindowDimensions().width >= 860;
  const Bar = isOwn ? LenderBar : BorrowerBar;
  return (
    <Screen
      title={isOwn ? 'Your piece' : 'Piece'}
      pageTitle={listing.title ?? undefined}
      width={isWide ? 'grid' : 'form'}
      actions={
        !isOwn && (
          <>
            <SaveButton listing={listing} />
            <BagButton />
          </>
        )
      }
      footer={
        (isOwn || listing.isOnOffer) && (
          <Bar listing={listing} booking={booking} />
        )
      }
    >
      <RefreshFailure query={query} />
      {listing.takenDown && (
        <Notice
          tone="bad"
          text={`An admin took this piece down. ${listing.takeDownReason ?? ''}`}
        >
          {isOwn && (
            <MessageButton
              compact
              label="Contact support"
              open={openWithSupport}
            />
          )}
        </Notice>
      )}
      {listing.isOverdue && (
        <Notice
          tone="caution"
          text={isOwn ? OVERDUE.lender : OVERDUE.borrower}
        />
      )}
      <View style={isWide ? styles.sideBySide : styles.stacked}>
        <Stack grow={isWide}>
          <Carousel urls={listing.photoUrls} label={listing.title ?? 'Piece'} />
        </Stack>
        <Stack grow={isWide}>
          <Particulars listing={listing} />
          {isOwn && listing.status !== 'draft' && <DaysOff listing={listing} />}
          {!isOwn && <BookingPanel listing={listing} booking={booking} />}
          {!isOwn && <FitGuarantee />}
          {!isOwn && <LenderPanel listing={listing} />}
        </Stack>
      </View>
    </Screen>
  );
}

export function ItemScreen({ route }) {
  const query = useRead(listingSource(route.params.id));
  return (
    <LoadedScreen title="Piece" query={query}>
      {(listing) => <Item key={listing.id} listing={listing} query={query} />}
    </LoadedScreen>
  );
}
