import { Choice, Flag, Text } from '../../ground/contract/fields.js';
import { flag, pageOf, shape } from '../../ground/contract/replies.js';
import { PhotoUrls } from '../../media/dto/media.dto.js';
import {
  ClaimReason,
  FitClaim,
  Rental,
  RentalWithPeople,
  ReturnMethod,
  RulingDto,
} from '../../rentals/dto/rental.dto.js';

export class FitClaimDto {
  @Choice('Reason', ClaimReason)
  reason;

  @Text('Note', { max: 2000, multiline: true, optional: true })
  note;

  // Ten, and a photo of proof where there is also a tracking number.
  @PhotoUrls(11)
  photoUrls;

  @Choice('Return method', ReturnMethod)
  returnMethod;

  // A tracking number, or the address of an uploaded photo.
  @Text('Proof of return', { max: 100 })
  proof;
}

export class ClaimRejectionDto extends RulingDto {
  // True unless given.
  @Flag('Sent back', { optional: true })
  sentBack;
}

export const OpenClaimPage = pageOf(
  shape('OpenClaim', {
    ...FitClaim.fields,
    isForAnotherAdmin: flag,
    rental: shape('ClaimedRental', {
      ...RentalWithPeople.fields,
      timeline: Rental.fields.timeline,
      problems: Rental.fields.problems,
    }),
  }),
);
