import { story } from '../../api/curation';
import { Loaded, Screen } from '../../components/layout';
import { Carousel } from '../../components/listings/Carousel';
import { MemberLink } from '../../components/members/MemberLink';
import { Heading, Panel, Text } from '../../components/ui';
import { useRead } from '../../hooks/useRead';
import { StoryVideo } from './components/StoryVideo';

export const StoryScreen = ({ route }) => (
  <Screen title="Featured member">
    <Loaded query={useRead(story(route.params.id))}>
      {({ title, body, member, photoUrls, videoId }) => (
        <>
          <Heading variant="title">{title}</Heading>
          <Panel>
            <MemberLink person={member} />
          </Panel>
          {videoId && <StoryVideo id={videoId} />}
          <Carousel urls={photoUrls} label={title} />
          <Text>{body}</Text>
        </>
      )}
    </Loaded>
  </Screen>
);
