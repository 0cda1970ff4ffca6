import { corners } from '../../theme';
import { labelOf } from '../../utils/labels';
import { returnMethodLabel } from '../../utils/rentalWording';
import { Row } from '../layout';
import { Facts, Text } from '../ui';
import { Photo } from '../ui/Photo';

const EVIDENCE = {
  width: 280,
  height: 280,
  maxWidth: '100%',
  borderRadius: corners.field,
};

const Evidence = (props) => <Photo fit="contain" style={EVIDENCE} {...props} />;

export function ClaimDetails({ claim, delivery }) {
  const isProofAPhoto = claim.proof.startsWith('/media/');
  return (
    <>
      <Facts
        rows={[
          ['Claim', labelOf(claim.status)],
          ['Reason', labelOf(claim.reason)],
          ['Returned by', returnMethodLabel(claim.returnMethod, delivery)],
          ['Proof of return', isProofAPhoto ? 'Photo below' : claim.proof],
          ['Why it was rejected', claim.rejectionReason],
        ]}
      />
      {claim.note ? <Text>{claim.note}</Text> : null}
      <Row wrap gap={8}>
        {claim.photoUrls.map((url) => (
          <Evidence key={url} url={url} label="Photo of the piece" />
        ))}
        {isProofAPhoto && (
          <Evidence url={claim.proof} label="Proof of return" />
        )}
      </Row>
    </>
  );
}
