import {
  listing as listingSource,
  saveListing,
  usualDelivery,
} from '../../api/listings';
import {
  ChoiceField,
  Form,
  SubmitButton,
  TextField,
} from '../../components/form';
import { DraftNotice } from '../../components/form/DraftNotice';
import { PhotosField } from '../../components/form/PhotosField';
import { SuggestingField } from '../../components/form/SuggestingField';
import { EditorScreen, Screen } from '../../components/layout';
import { Button } from '../../components/ui';
import { Category, Condition, Delivery } from '../../generated/enums';
import { ListingForm } from '../../generated/forms';
import { TERMS } from '../../generated/terms';
import { useClub } from '../../hooks/useClub';
import { useEditorForm } from '../../hooks/useEditorForm';
import { showToast } from '../../stores/overlays';
import { offerNotifications } from '../../stores/preferences';
import { useOneSize } from './useOneSize';

const { status: _, currency: _currency, ...RULES } = ListingForm;

/** A new piece has no id, and starts with her usual delivery. */
function ListingEditor({ listing }) {
  const isDraft = !listing.id || listing.status === 'draft';
  const { currency } = useClub();
  const form = useEditorForm(`listing ${listing.id}`, {
    rules: RULES,
    defaults: listing,
    sendsOnEnter: false,
    sendsChangesOnly: Boolean(listing.id),
    submit: (fields, intent) =>
      saveListing(
        listing.id,
        { status: isDraft ? 'active' : undefined, currency, ...fields },
        intent,
      ),
    onDone({ status }) {
      const isNewlyPublished = isDraft && status === 'active';
      showToast(
        isNewlyPublished ? 'Your piece is listed' : 'Saved to your closet',
      );
      if (isNewlyPublished) offerNotifications();
      form.leave();
    },
  });
  useOneSize(form);

  return (
    <Screen title={listing.id ? 'Edit your piece' : 'List a piece'} closes>
      <Form form={form}>
        <DraftNotice form={form} />
        <PhotosField
          hasCover
          hint="One to ten. The first is the cover, and a star makes another the cover."
        />
        <SuggestingField name="designer" />
        <ChoiceField name="category" values={Category} />
        <TextField name="title" />
        <SuggestingField name="size" />
        <SuggestingField name="colour" />
        <ChoiceField name="condition" values={Condition} />
        <TextField
          name="description"
          label="Description (optional)"
          multiline
        />
        <TextField name="retailCents" />
        <TextField
          name="price7Cents"
          hint={`You earn ${TERMS.earningPercent}% of the price, as credits.`}
        />
        <TextField name="price14Cents" />
        <ChoiceField name="delivery" values={Delivery} />
        <TextField
          name="localArea"
          label="Local area (optional)"
          hint="Your neighbourhood and city, for handovers. Not your address."
        />
        <SubmitButton label={isDraft ? 'Publish' : 'Save changes'} />
        {isDraft && (
          <Button
            writes
            kind="secondary"
            label="Save as draft"
            disabled={form.isSending}
            onPress={() => form.send({ status: 'draft' })}
          />
        )}
      </Form>
    </Screen>
  );
}

export const ListItemScreen = ({ route }) => (
  <EditorScreen
    title={route.params?.id ? 'Edit your piece' : 'List a piece'}
    source={route.params?.id ? listingSource(route.params.id) : usualDelivery}
  >
    {(listing) => <ListingEditor listing={listing} />}
  </EditorScreen>
);
