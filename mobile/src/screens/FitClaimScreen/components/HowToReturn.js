import { Notice, Text } from '../../../components/ui';

export function HowToReturn({ rental: { delivery, returnAddress, lender } }) {
  const name = lender.displayName;
  if (delivery === 'local') {
    return (
      <Notice
        text={`Handing it back in person? Take a photo of the piece as ${name} gets it, and add that below as your proof. You need no tracking number.`}
      />
    );
  }
  if (!returnAddress)
    return <Notice text={`Message ${name} for her return address.`} />;
  return (
    <Notice text={`Send it back to ${name} at:`}>
      <Text selectable>{returnAddress}</Text>
    </Notice>
  );
}
