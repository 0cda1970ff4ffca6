import {
  ChangesTo,
  Choice,
  ID_ITEM,
  List,
  Text,
  Whole,
} from '../../ground/contract/fields.js';
import {
  arrayOf,
  enumOf,
  flag,
  maybe,
  pageOf,
  shape,
  text,
  uuid,
  whole,
} from '../../ground/contract/replies.js';
import { ListingCard } from '../../listings/dto/listing.dto.js';
import { Story } from '../../stories/dto/story.dto.js';

const CollectionKind = enumOf('CollectionKind', ['occasion', 'season']);

export class CollectionDto {
  @Text('Title', { max: 80 })
  title;

  @Choice('Kind', CollectionKind)
  kind;

  @Whole('Position on Home', { min: 0, max: 1000 })
  order;

  @List('Pieces', ID_ITEM, { min: 1, max: 30 })
  listingIds;
}

@ChangesTo(CollectionDto)
export class CollectionChangesDto {}

export const Collection = shape('Collection', {
  id: uuid,
  title: text,
  kind: CollectionKind,
  order: whole,
  listingIds: arrayOf(uuid),
  listings: arrayOf(ListingCard),
});

export const CollectionPage = pageOf(Collection);

const Welcome = shape('Welcome', {
  inviterName: maybe(text),
  invitesMade: whole,
  hasListed: flag,
});

export const Home = shape('Home', {
  collections: arrayOf(Collection),
  newToday: arrayOf(ListingCard),
  earlier: arrayOf(ListingCard),
  story: maybe(Story),
  welcome: maybe(Welcome),
});
