import { fileClaim, rental as rentalSource } from '../../api/renting';
import {
  ChoiceField,
  Form,
  SubmitButton,
  TextField,
} from '../../components/form';
import { DraftNotice } from '../../components/form/DraftNotice';
import { PhotosField } from '../../components/form/PhotosField';
import { LoadedScreen, Screen } from '../../components/layout';
import { Text } from '../../components/ui';
import { ClaimReason, ReturnMethod } from '../../generated/enums';
import { FitClaimForm } from '../../generated/forms';
import { TERMS } from '../../generated/terms';
import { useRead } from '../../hooks/useRead';
import { useEditorForm } from '../../hooks/useEditorForm';
import { returnMethodLabel } from '../../utils/rentalWording';
import { HowToReturn } from './components/HowToReturn';

// The server takes one proof. The form offers it as a number or as a photo.
const RULES = {
  ...FitClaimForm,
  photoUrls: {
    ...FitClaimForm.photoUrls,
    maxItems: FitClaimForm.photoUrls.maxItems - 1,
  },
  proof: { ...FitClaimForm.proof, required: false },
  proofPhotos: { title: 'Or a photo as proof of return', maxItems: 1 },
};

const FRAME = { title: 'Fit guarantee', closes: true };

function Claim({ rental, navigation }) {
  const { id, delivery } = rental;
  const form = useEditorForm(`claim ${id}`, {
    rules: RULES,
    sendsOnEnter: false,
    submit: ({ proofPhotos, ...claim }, intent) =>
      fileClaim(
        id,
        {
          ...claim,
          proof: claim.proof ?? proofPhotos?.[0],
          // With both, the photo is kept among the others.
          photoUrls: [
            ...(claim.photoUrls ?? []),
            ...((claim.proof && proofPhotos) || []),
          ],
        },
        intent,
      ),
    done: 'Your claim is open',
    onDone: () => form.leave(() => navigation.popTo('Rental', { id })),
  });

  return (
    <Screen {...FRAME}>
      <Form form={form}>
        <DraftNotice form={form} />
        <Text tone="quiet">
          {`Send the piece back within ${TERMS.claimHours} hours of receiving it, and an approved claim refunds you in full.`}
        </Text>
        <ChoiceField name="reason" values={ClaimReason} />
        <TextField name="note" label="Note (optional)" multiline />
        <PhotosField label="Photos (optional)" />
        <HowToReturn rental={rental} />
        <ChoiceField
          name="returnMethod"
          values={ReturnMethod}
          nameOf={(method) => returnMethodLabel(method, delivery)}
        />
        <TextField
          name="proof"
          label="Tracking number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <PhotosField name="proofPhotos" />
        <SubmitButton label="Submit claim" />
      </Form>
    </Screen>
  );
}

export function FitClaimScreen({ route, navigation }) {
  const query = useRead(rentalSource(route.params.id));
  return (
    <LoadedScreen {...FRAME} query={query}>
      {(rental) => <Claim rental={rental} navigation={navigation} />}
    </LoadedScreen>
  );
}
