import {
  Amount,
  ChangesTo,
  Choice,
  Currency,
  Day,
  Id,
  List,
  MOST_PRICE_CENTS,
  Repeated,
  Text,
} from '../../ground/contract/fields.js';
import { SearchPageQuery } from '../../ground/contract/paging.js';
import {
  arrayOf,
  day,
  enumOf,
  flag,
  instant,
  maybe,
  pageOf,
  shape,
  text,
  uuid,
  whole,
} from '../../ground/contract/replies.js';
import { PhotoUrls } from '../../media/dto/media.dto.js';
import { Person } from '../../members/dto/member.dto.js';

const Category = enumOf('Category', [
  'couture',
  'vintage',
  'readyToWear',
  'separates',
  'jewelry',
  'handbag',
  'shoes',
  'accessory',
]);
const Condition = enumOf('Condition', ['new', 'excellent', 'good', 'fair']);
export const Delivery = enumOf('Delivery', ['shipping', 'local']);
const ListingStatus = enumOf('ListingStatus', [
  'draft',
  'active',
  'paused',
  'deleted',
]);
const ChosenStatus = enumOf('ChosenListingStatus', [
  'draft',
  'active',
  'paused',
]);
const Sort = enumOf('Sort', ['newest', 'price', 'priceDesc']);
const SuggestedField = enumOf('SuggestedField', ['designer', 'size', 'colour']);

const optional = true;
const Price = (label) =>
  Amount(label, { min: 100, max: MOST_PRICE_CENTS, optional });
const PriceBound = (label) => Amount(label, { optional, inQuery: true });

const DELIVERY_ITEM = {
  schema: Delivery.schema,
  accepts: (method) => Delivery.values.includes(method),
  plural: 'shipping or local',
};

/** Each field is optional here, as a draft may lack any. See `requireComplete`. */
export class ListingDto {
  @PhotoUrls()
  photoUrls;

  @Text('Designer', { max: 60, optional })
  designer;

  @Choice('Category', Category, { optional })
  category;

  @Text('Title', { max: 80, optional })
  title;

  @Text('Size', { max: 20, optional })
  size;

  @Text('Colour', { max: 30, optional })
  colour;

  @Choice('Condition', Condition, { optional })
  condition;

  @Text('Description', { max: 2000, multiline: true, optional })
  description;

  @Amount('Retail value', { min: 100, optional })
  retailCents;

  @Price('7-day price')
  price7Cents;

  @Price('14-day price')
  price14Cents;

  /** The one that she saw beside her prices. */
  @Currency()
  currency;

  @List('Delivery', DELIVERY_ITEM, { max: 2, optional })
  delivery;

  @Text('Local area', { max: 100, optional })
  localArea;

  @Choice('Status', ChosenStatus, { optional })
  status;
}

@ChangesTo(ListingDto)
export class ListingChangesDto {}

export class ListingSearchQuery extends SearchPageQuery {
  @Repeated('Designer', 60)
  designer;

  @Choice('Category', Category, { optional })
  category;

  @Repeated('Size', 20)
  size;

  @Repeated('Colour', 30)
  colour;

  @Choice('Condition', Condition, { optional })
  condition;

  @PriceBound('Lowest price')
  minCents;

  @PriceBound('Highest price')
  maxCents;

  @Day('First day', { optional })
  from;

  @Day('Last day', { optional })
  to;

  @Choice('Sort', Sort, { optional })
  sort;

  @Id('Lender', { optional })
  lenderId;
}

export class SuggestionQuery {
  @Choice('Field', SuggestedField)
  field;

  @Text('Search', { max: 60, optional })
  q;
}

export const UsualDelivery = shape('UsualDelivery', {
  delivery: arrayOf(Delivery),
  localArea: maybe(text),
});

export const Suggestions = shape('Suggestions', { items: arrayOf(text) });

export const ListingCard = shape('ListingCard', {
  id: uuid,
  lenderId: uuid,
  designer: maybe(text),
  title: maybe(text),
  category: maybe(Category),
  size: maybe(text),
  colour: maybe(text),
  condition: maybe(Condition),
  price7Cents: maybe(whole),
  thumbnailUrl: maybe(text),
  status: ListingStatus,
  takenDown: flag,
  // Given where a list can hold pieces that are not.
  isOnOffer: maybe(flag),
});

export const ListingCardPage = pageOf(ListingCard);

export const SavedPage = shape('SavedPage', {
  ...ListingCardPage.fields,
  // Saved pieces that are left out for now, but may return.
  pausedCount: whole,
});

export const Listing = shape('Listing', {
  ...ListingCard.fields,
  description: maybe(text),
  retailCents: maybe(whole),
  price14Cents: maybe(whole),
  delivery: arrayOf(Delivery),
  localArea: maybe(text),
  photoUrls: arrayOf(text),
  lender: Person,
  takeDownReason: maybe(text),
  isSaved: flag,
  // Still out after a rental's end date, and so closed on every day.
  isOverdue: flag,
  // Closed to this member, buffers and days off included.
  bookedDates: arrayOf(shape('DateSpan', { from: day, to: day })),
  earliestStart: shape('EarliestStart', { shipping: day, local: day }),
  latestStart: day,
  publishedAt: maybe(instant),
  createdAt: instant,
});
