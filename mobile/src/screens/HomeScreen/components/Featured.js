import { Stack } from '../../../components/layout';
import { Panel, Quiet, Text } from '../../../components/ui';
import { Photo } from '../../../components/ui/Photo';
import { useStyles } from '../HomeScreen.styles';
import { Section } from './Section';

export function Featured({
  story: { id, title, body, member, photoUrls },
  onSeeAll,
}) {
  const styles = useStyles();
  const picture = photoUrls[0] ?? member.avatarUrl;
  return (
    <Section title="Featured members" onSeeAll={onSeeAll}>
      <Panel to={['Story', { id }]} style={styles.story}>
        {picture && <Photo small url={picture} style={styles.storyPicture} />}
        <Stack grow gap={4} style={styles.storyWords}>
          <Text variant="caps" tone="accent" numberOfLines={1}>
            {member.displayName}
          </Text>
          <Text variant="section" numberOfLines={2}>
            {title}
          </Text>
          <Quiet numberOfLines={3}>{body}</Quiet>
        </Stack>
      </Panel>
    </Section>
  );
}
