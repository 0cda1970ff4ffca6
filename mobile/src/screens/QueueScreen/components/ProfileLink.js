import { Linking } from 'react-native';
import { Row } from '../../../components/layout';
import { Icon, Quiet, Text, Touchable } from '../../../components/ui';
import { styles } from '../QueueScreen.styles';

const BARE_HANDLE = /^[\w.]+$/;

/** Says where it leads. A handle with no link is looked for on Instagram. */
export function ProfileLink({ handle, profileUrl }) {
  const isBare = BARE_HANDLE.test(handle);
  const address = profileUrl ?? (isBare && `https://instagram.com/${handle}`);
  if (!address) return <Quiet selectable>{handle}</Quiet>;
  const site = address.split('/')[2].replace(/^www\./, '');
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(address)}
      style={styles.profileLink}
    >
      <Row gap={6}>
        <Text variant="label" tone="accent" numberOfLines={1}>
          {isBare ? `@${handle} on ${site}` : site}
        </Text>
        <Icon name="open-outline" size={16} tone="accent" />
      </Row>
    </Touchable>
  );
}
