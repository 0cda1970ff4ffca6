import { allStories, deleteStory } from '../../api/curation';
import { CurationList } from '../../components/curation/CurationList';
import { shortDate } from '../../utils/wording';

export const AllStoriesScreen = () => (
  <CurationList
    title="Stories"
    noun="story"
    source={allStories}
    editor="StoryEditor"
    remove={deleteStory}
    describe={({ member, publishedAt }) =>
      `${member.displayName} · ${publishedAt ? `Published ${shortDate(publishedAt)}` : 'Draft'}`
    }
    empty={{
      icon: 'sparkles-outline',
      title: 'No stories yet',
      detail: 'Press + to feature a member.',
    }}
  />
);
