import { useWindowDimensions, View } from 'react-native';
import { Arch, WHAT_THE_CLUB_IS, Wordmark } from '../../components/door/Brand';
import { WriteButton } from '../../components/door/WriteButton';
import { Row, Screen, Stack } from '../../components/layout';
import { Button, Heading, Notice, Text } from '../../components/ui';
import { useIsWide } from '../../hooks/useIsWide';
import { useStanding } from '../../hooks/useStanding';
import { useApplication } from '../../stores/application';
import { forgetSession, useSession } from '../../stores/session';
import { styles } from './WelcomeScreen.styles';

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

function waitlistLabel({ isEnabled, data }) {
  if (!isEnabled) return 'Join waitlist';
  if (data?.code) return "You're invited: see your code";
  if (data?.position)
    return `You're No. ${data.position.toLocaleString()} on the waitlist`;
  return 'See your application';
}

export function WelcomeScreen() {
  const { height } = useWindowDimensions();
  const standing = useStanding(useApplication().ticket);
  const { whySignedOut } = useSession();
  const isWide = useIsWide();
  // On a phone the picture gives way, so that all three choices stay in view.
  const artworkHeight = isWide
    ? clamp(height - 160, 360, 560)
    : clamp(height - (whySignedOut ? 650 : 500), 130, 400);

  return (
    <Screen width="grid">
      <View style={[styles.stacked, isWide && styles.sideBySide]}>
        <Arch height={artworkHeight} />
        <Stack gap={isWide ? 36 : 24} style={styles.words}>
          <Stack gap={isWide ? 20 : 12}>
            <Wordmark centred={!isWide} />
            <Heading
              level={1}
              variant="display"
              centred={!isWide}
              style={isWide && styles.largeHeadline}
            >
              {'Great wardrobes,\nshared.'}
            </Heading>
            <Text tone="quiet" centred={!isWide}>
              {WHAT_THE_CLUB_IS}
            </Text>
          </Stack>
          {whySignedOut ? (
            <Notice tone="caution" text={whySignedOut}>
              <Row wrap gap={8}>
                <WriteButton />
                <Button compact label="Dismiss" onPress={forgetSession} />
              </Row>
            </Notice>
          ) : null}
          <Stack gap={10}>
            <Button label="I have an invite" to="SignUp" />
            <Button
              kind="secondary"
              label={waitlistLabel(standing)}
              to="Waitlist"
            />
            <Button kind="link" label="Sign in" to="SignIn" />
          </Stack>
        </Stack>
      </View>
    </Screen>
  );
}
