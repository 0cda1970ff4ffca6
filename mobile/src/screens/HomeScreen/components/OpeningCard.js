import { changeClub, clubForAdmins } from '../../../api/club';
import { Row, Stack } from '../../../components/layout';
import { RulesLink } from '../../../components/rules/HouseRules';
import {
  ActionButton,
  Button,
  Heading,
  Panel,
  Quiet,
  Text,
} from '../../../components/ui';
import { useRead } from '../../../hooks/useRead';
import { shareText } from '../../../services/sharing';
import { proposedFor } from '../../../utils/clubChoices';
import { useStyles } from '../HomeScreen.styles';

const Step = ({ title, detail, children }) => (
  <Stack gap={8} style={useStyles().step}>
    <Stack gap={2}>
      <Text variant="strong">{title}</Text>
      <Quiet selectable>{detail}</Quiet>
    </Stack>
    <Row wrap gap={8}>
      {children}
    </Row>
  </Stack>
);

/** For admins, until the currency and time zone are confirmed and someone has applied or joined. */
export function OpeningCard() {
  const styles = useStyles();
  const { data: club } = useRead(clubForAdmins);
  if (!club || (club.confirmedAt && club.isOpened)) return null;
  const proposed = proposedFor(club);
  const choice = `${proposed.currency} and ${proposed.timeZone.replace(/_/g, ' ')}`;
  return (
    <Panel>
      <Heading>Open your club</Heading>
      <Row wrap gap={16} style={styles.level}>
        <Step
          title="1. Currency and time zone"
          detail={
            club.confirmedAt
              ? `Confirmed: ${choice}.`
              : `${choice}? The first price fixes the currency for good.`
          }
        >
          {!club.confirmedAt && (
            <ActionButton
              compact
              kind="primary"
              label="Confirm"
              write={() => changeClub(proposed)}
            />
          )}
          <Button compact label="Change" to="Club" />
        </Step>
        <Step
          title="2. House rules"
          detail="New members accept them by joining."
        >
          <RulesLink kind="secondary" label="Read the rules" />
          <Button compact label="Reword them" to="Club" />
        </Step>
        <Step title="3. Your first applicants" detail={club.waitlistLink}>
          <Button
            compact
            label="Share the link"
            onPress={() => shareText(club.waitlistLink)}
          />
          <Button compact label="Import a list" to="Import" />
        </Step>
      </Row>
    </Panel>
  );
}
