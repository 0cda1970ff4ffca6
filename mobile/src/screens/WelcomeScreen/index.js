import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';
import wardrobe from '../../../assets/wardrobe.webp';
import { Screen, Stack } from '../../components/layout';
import { Button, Heading, Text } from '../../components/ui';
import { useStanding } from '../../hooks/useStanding';
import { ARTWORK_RATIO, styles } from './WelcomeScreen.styles';

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

function waitlistLabel({ isEnabled, data }) {
  if (!isEnabled) return 'Join waitlist';
  if (data?.code) return "You're invited: see your code";
  if (data?.position)
    return `You're No. ${data.position.toLocaleString()} on the waitlist`;
  return 'See your application';
}

export function WelcomeScreen({ navigation }) {
  const { width, height } = useWindowDimensions();
  const standing = useStanding();
  const isWide = width >= 1000;
  // On a phone the picture gives way, so that all three choices stay in view.
  const artworkHeight = isWide
    ? clamp(height - 160, 360, 560)
    : clamp(height - 500, 130, 400);

  return (
    <Screen width="grid">
      <View style={[styles.stacked, isWide && styles.sideBySide]}>
        <Image
          source={wardrobe}
          accessibilityLabel="A gown, a suit and a slip dress on a brass rail in a lit archway"
          contentFit="contain"
          style={{ height: artworkHeight, aspectRatio: ARTWORK_RATIO }}
        />
        <Stack gap={isWide ? 36 : 24} style={styles.words}>
          <Stack gap={isWide ? 20 : 12}>
            <Text
              variant="caps"
              tone="accent"
              centred={!isWide}
              style={styles.wordmark}
            >
              Peer Peer
            </Text>
            <Heading
              level={1}
              variant="display"
              centred={!isWide}
              style={isWide && styles.largeHeadline}
            >
              {'Great wardrobes,\nshared.'}
            </Heading>
            <Text tone="quiet" centred={!isWide}>
              A community of women who lend and borrow designer fashion from one
              another, by invitation.
            </Text>
          </Stack>
          <Stack gap={10}>
            <Button
              label="I have an invite"
              onPress={() => navigation.navigate('SignUp')}
            />
            <Button
              kind="secondary"
              label={waitlistLabel(standing)}
              onPress={() => navigation.navigate('Waitlist')}
            />
            <Button
              kind="link"
              label="Sign in"
              onPress={() => navigation.navigate('SignIn')}
            />
          </Stack>
        </Stack>
      </View>
    </Screen>
  );
}
