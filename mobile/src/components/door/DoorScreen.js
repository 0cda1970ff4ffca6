import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { columnWidths, GUTTER } from '../../theme';
import { Row, Screen, Stack } from '../layout';
import { BackButton } from '../layout/Screen';
import { Heading, Quiet, Text } from '../ui';
import { Arch, WHAT_THE_CLUB_IS, Wordmark } from './Brand';

const styles = StyleSheet.create({
  beside: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'flex-start',
    gap: 88,
    paddingTop: 40,
  },
  column: { flex: 1, maxWidth: columnWidths.form - 2 * GUTTER },
  poster: { width: 400, paddingTop: 40 },
  masthead: { paddingTop: 12 },
});

/** The frame of every screen at the door, which says whose door it is. */
export function DoorScreen({ title, children }) {
  const isWide = useIsWide();
  const heading = (
    <Heading level={1} variant="title">
      {title}
    </Heading>
  );
  // One tree for both widths, so that turning a tablet keeps what she typed.
  return (
    <Screen pageTitle={title} width={isWide ? 'grid' : 'form'}>
      <View style={isWide && styles.beside}>
        <Stack gap={20} style={isWide && styles.column}>
          {isWide ? (
            <BackButton />
          ) : (
            <Row style={styles.masthead}>
              <BackButton />
              <Stack grow gap={2}>
                <Wordmark />
                <Quiet style={{ fontSize: 13, lineHeight: 17 }}>
                  {WHAT_THE_CLUB_IS}
                </Quiet>
              </Stack>
              <Arch height={76} />
            </Row>
          )}
          {heading}
          {children}
        </Stack>
        {isWide && (
          <Stack centred style={styles.poster}>
            <Arch height={440} />
            <Wordmark centred />
            <Text tone="quiet" centred>
              {WHAT_THE_CLUB_IS}
            </Text>
          </Stack>
        )}
      </View>
    </Screen>
  );
}
