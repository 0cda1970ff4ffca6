import { stories } from '../../api/curation';
import { ListScreen } from '../../components/layout/ListScreen';
import { Panel, Quiet, Text } from '../../components/ui';
import { Photo } from '../../components/ui/Photo';
import { usePages } from '../../hooks/useRead';
import { styles } from './StoriesScreen.styles';

export const StoriesScreen = () => (
  <ListScreen
    title="Featured members"
    width="form"
    pages={usePages(stories)}
    empty={{
      icon: 'sparkles-outline',
      title: 'No stories yet',
      detail: 'The club will introduce its members here.',
    }}
    renderItem={({ id, title, body, member, photoUrls: [cover], videoId }) => (
      <Panel to={['Story', { id }]}>
        {cover && <Photo url={cover} style={styles.cover} />}
        <Text variant="caps" tone="accent">
          {videoId ? `${member.displayName} · With video` : member.displayName}
        </Text>
        <Text variant="section">{title}</Text>
        <Quiet numberOfLines={3}>{body}</Quiet>
      </Panel>
    )}
  />
);
