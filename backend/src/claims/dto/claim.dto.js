import { Choice, Text } from '../../common/contract/fields.js';
import {
  arrayOf,
  enumOf,
  instant,
  maybe,
  shape,
  text,
  uuid,
} from '../../common/contract/replies.js';
import { PhotoUrls } from '../../media/dto/media.dto.js';

const ClaimReason = enumOf('ClaimReason', ['fit', 'notAsDescribed']);
const ReturnMethod = enumOf('ReturnMethod', ['courier', 'shipping']);

export class FitClaimDto {
  @Choice('Reason', ClaimReason)
  reason;

  @Text('Note', { max: 2000, multiline: true, optional: true })
  note;

  @PhotoUrls()
  photoUrls;

  @Choice('Return method', ReturnMethod)
  returnMethod;

  // A tracking number, or the address of an uploaded photo.
  @Text('Proof of return', { max: 100 })
  proof;
}

export class ClaimRejectionDto {
  @Text('Reason', { max: 1000, multiline: true })
  reason;
}

export const FitClaim = shape('FitClaim', {
  id: uuid,
  rentalId: uuid,
  reason: ClaimReason,
  note: maybe(text),
  photoUrls: arrayOf(text),
  returnMethod: ReturnMethod,
  proof: text,
  status: enumOf('ClaimStatus', ['open', 'approved', 'rejected']),
  decidedBy: maybe(uuid),
  rejectionReason: maybe(text),
  createdAt: instant,
});
