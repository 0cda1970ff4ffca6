import { ChangesTo, Flag, Id, Text } from '../../ground/contract/fields.js';
import {
  arrayOf,
  instant,
  maybe,
  pageOf,
  shape,
  text,
  uuid,
} from '../../ground/contract/replies.js';
import { PhotoUrls } from '../../media/dto/media.dto.js';
import { Person } from '../../members/dto/member.dto.js';

export class StoryDto {
  @Id('Featured member')
  memberId;

  @Text('Title', { max: 120 })
  title;

  @Text('Story', { max: 5000, multiline: true })
  body;

  @PhotoUrls()
  photoUrls;

  @Id('Video', { optional: true })
  videoId;

  @Flag('Published')
  isPublished;
}

@ChangesTo(StoryDto)
export class StoryChangesDto {}

export const Story = shape('Story', {
  id: uuid,
  memberId: uuid,
  member: Person,
  title: text,
  body: text,
  photoUrls: arrayOf(text),
  videoId: maybe(uuid),
  publishedAt: maybe(instant),
});

export const StoryPage = pageOf(Story);
