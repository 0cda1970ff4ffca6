// Every screen above the tabs, by who may open it.
import { AllRentalsScreen } from '../screens/AllRentalsScreen';
import { AllStoriesScreen } from '../screens/AllStoriesScreen';
import { AlreadyInScreen } from '../screens/AlreadyInScreen';
import { BagScreen } from '../screens/BagScreen';
import { ClaimsScreen } from '../screens/ClaimsScreen';
import { ClubScreen } from '../screens/ClubScreen';
import { CodeBatchScreen } from '../screens/CodeBatchScreen';
import { CodesScreen } from '../screens/CodesScreen';
import { CollectionEditorScreen } from '../screens/CollectionEditorScreen';
import { CollectionScreen } from '../screens/CollectionScreen';
import { CollectionsScreen } from '../screens/CollectionsScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { DaysOffScreen } from '../screens/DaysOffScreen';
import { EnquiriesScreen } from '../screens/EnquiriesScreen';
import { FiltersScreen } from '../screens/FiltersScreen';
import { FitClaimScreen } from '../screens/FitClaimScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { InvitesScreen } from '../screens/InvitesScreen';
import { ItemScreen } from '../screens/ItemScreen';
import { ListItemScreen } from '../screens/ListItemScreen';
import { MemberClosetScreen } from '../screens/MemberClosetScreen';
import { MemberScreen } from '../screens/MemberScreen';
import { MembersScreen } from '../screens/MembersScreen';
import { PayoutsScreen } from '../screens/PayoutsScreen';
import { QueueScreen } from '../screens/QueueScreen';
import { RentalScreen } from '../screens/RentalScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { SavedScreen } from '../screens/SavedScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StoriesScreen } from '../screens/StoriesScreen';
import { StoryEditorScreen } from '../screens/StoryEditorScreen';
import { StoryScreen } from '../screens/StoryScreen';
import { SupportInboxScreen } from '../screens/SupportInboxScreen';
import { ThreadScreen } from '../screens/ThreadScreen';
import { DOOR_ROUTES } from './doorRoutes';
import { Tabs } from './Tabs';

const MODAL = { presentation: 'fullScreenModal' };

const { ResetPassword, Enquiry, Rules, BrokenLink } = DOOR_ROUTES;

const member = {
  Tabs: { component: Tabs },
  Collection: { component: CollectionScreen },
  Filters: { component: FiltersScreen, options: MODAL },
  Item: { component: ItemScreen },
  ListItem: { component: ListItemScreen, options: MODAL },
  DaysOff: { component: DaysOffScreen },
  Saved: { component: SavedScreen },
  MemberCloset: { component: MemberClosetScreen },
  Stories: { component: StoriesScreen },
  Story: { component: StoryScreen },
  Bag: { component: BagScreen },
  Rental: { component: RentalScreen },
  FitClaim: { component: FitClaimScreen, options: MODAL },
  Credits: { component: CreditsScreen },
  Thread: { component: ThreadScreen },
  Invites: { component: InvitesScreen },
  Settings: { component: SettingsScreen },
  SignUp: { component: AlreadyInScreen },
  Waitlist: { component: AlreadyInScreen },
  ResetPassword,
  Enquiry,
  Rules,
  BrokenLink,
};

const admin = {
  ...member,
  Club: { component: ClubScreen },
  Queue: { component: QueueScreen },
  Enquiries: { component: EnquiriesScreen },
  Import: { component: ImportScreen, options: MODAL },
  Codes: { component: CodesScreen },
  CodeBatch: { component: CodeBatchScreen },
  Member: { component: MemberScreen },
  Members: { component: MembersScreen },
  AllRentals: { component: AllRentalsScreen },
  Claims: { component: ClaimsScreen },
  SupportInbox: { component: SupportInboxScreen },
  Reports: { component: ReportsScreen },
  Payouts: { component: PayoutsScreen },
  Collections: { component: CollectionsScreen },
  CollectionEditor: { component: CollectionEditorScreen, options: MODAL },
  AllStories: { component: AllStoriesScreen },
  StoryEditor: { component: StoryEditorScreen, options: MODAL },
};

export const CLUB_ROUTES = { member, admin };
