import { fileClaim } from '../../api/renting';
import {
  ChoiceField,
  Form,
  SubmitButton,
  TextField,
} from '../../components/form';
import { PhotosField } from '../../components/form/PhotosField';
import { Screen } from '../../components/layout';
import { Text } from '../../components/ui';
import { ClaimReason, ReturnMethod } from '../../generated/enums';
import { FitClaimForm } from '../../generated/forms';
import { TERMS } from '../../generated/terms';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServerForm } from '../../hooks/useServerForm';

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

export function FitClaimScreen({ route, navigation }) {
  const { id } = route.params;
  const form = useServerForm({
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
    onDone: () => leave(() => navigation.popTo('Rental', { id })),
  });
  const leave = useLeaveGuard(form.formState.isDirty);

  return (
    <Screen title="Fit guarantee" closes>
      <Form form={form}>
        <Text tone="quiet">
          {`Send the piece back within ${TERMS.claimHours} hours of receiving it, and an approved claim refunds you in full.`}
        </Text>
        <ChoiceField name="reason" values={ClaimReason} />
        <TextField name="note" label="Note (optional)" multiline />
        <PhotosField label="Photos (optional)" />
        <ChoiceField name="returnMethod" values={ReturnMethod} />
        <TextField
          name="proof"
          label="Tracking number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <PhotosField
          name="proofPhotos"
          onAdded={() => form.clearErrors('proof')}
        />
        <SubmitButton label="Submit claim" />
      </Form>
    </Screen>
  );
}
