import { reportListing } from '../../../api/listings';
import { openAboutListing } from '../../../api/messages';
import { FormSheetButton, TextField } from '../../../components/form';
import { Stack } from '../../../components/layout';
import {
  Designer,
  ListingStatusPill,
} from '../../../components/listings/ListingCard';
import { MemberLink } from '../../../components/members/MemberLink';
import { MessageButton } from '../../../components/messages/Inbox';
import { Facts, Heading, Panel, Text } from '../../../components/ui';
import { ReportForm } from '../../../generated/forms';
import { useMoney } from '../../../hooks/useClub';
import { labelOf } from '../../../utils/labels';
import { styles } from '../ItemScreen.styles';

export function Particulars({ listing }) {
  const money = useMoney();
  const price = (cents) => cents && money(cents);
  const label = (value) => value && labelOf(value);
  return (
    <>
      <Stack gap={4} style={styles.names}>
        <Designer>{listing.designer}</Designer>
        <Heading variant="title">{listing.title ?? 'Untitled'}</Heading>
        <ListingStatusPill listing={listing} />
      </Stack>
      {listing.description ? <Text>{listing.description}</Text> : null}
      <Panel>
        <Facts
          rows={[
            ['7 days', price(listing.price7Cents), 'strong'],
            ['14 days', price(listing.price14Cents), 'strong'],
            ['Retail value', price(listing.retailCents)],
            ['Category', label(listing.category)],
            ['Size', listing.size],
            ['Colour', listing.colour],
            ['Condition', label(listing.condition)],
            [
              'Delivery',
              listing.delivery.map(labelOf).join(', ') || 'Not chosen yet',
            ],
            ['Local area', listing.localArea],
          ]}
        />
      </Panel>
    </>
  );
}

export const LenderPanel = ({ listing: { id, lender } }) => (
  <>
    <Panel>
      <MemberLink person={lender} />
      <MessageButton
        label="Message lender"
        open={(_, intent) => openAboutListing(id, intent)}
      />
    </Panel>
    <FormSheetButton
      button={{
        kind: 'link',
        icon: 'flag-outline',
        label: 'Report this listing',
      }}
      title="Report this listing"
      submitLabel="Send report"
      rules={ReportForm}
      submit={(form, intent) => reportListing(id, form, intent)}
      done="Thank you. An admin will look at it."
    >
      <TextField name="reason" multiline />
    </FormSheetButton>
  </>
);
