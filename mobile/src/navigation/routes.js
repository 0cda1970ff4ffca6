// Every screen above the tabs, with its address, by who may open it.
import { AllRentalsScreen } from '../screens/AllRentalsScreen';
import { AllStoriesScreen } from '../screens/AllStoriesScreen';
import { AlreadyInScreen } from '../screens/AlreadyInScreen';
import { BagScreen } from '../screens/BagScreen';
import { ClaimsScreen } from '../screens/ClaimsScreen';
import { CodeBatchScreen } from '../screens/CodeBatchScreen';
import { CodesScreen } from '../screens/CodesScreen';
import { CollectionEditorScreen } from '../screens/CollectionEditorScreen';
import { CollectionScreen } from '../screens/CollectionScreen';
import { CollectionsScreen } from '../screens/CollectionsScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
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

const { SignUp, Waitlist, ResetPassword, Enquiry } = DOOR_ROUTES;

const member = {
  Tabs: {
    component: Tabs,
    screens: {
      Home: '',
      Search: 'search',
      Orders: 'orders',
      Messages: 'messages',
      Closet: 'closet',
      Admin: 'admin',
    },
  },
  Collection: { component: CollectionScreen, path: 'collections/:id' },
  Filters: { component: FiltersScreen, path: 'filters', options: MODAL },
  Item: { component: ItemScreen, path: 'pieces/:id' },
  ListItem: { component: ListItemScreen, path: 'list/:id?', options: MODAL },
  Saved: { component: SavedScreen, path: 'saved' },
  MemberCloset: { component: MemberClosetScreen, path: 'members/:id' },
  Stories: { component: StoriesScreen, path: 'stories' },
  Story: { component: StoryScreen, path: 'stories/:id' },
  Bag: { component: BagScreen, path: 'bag' },
  Rental: { component: RentalScreen, path: 'orders/:id' },
  FitClaim: {
    component: FitClaimScreen,
    path: 'orders/:id/claim',
    options: MODAL,
  },
  Credits: { component: CreditsScreen, path: 'credits' },
  Thread: { component: ThreadScreen, path: 'messages/:id' },
  Invites: { component: InvitesScreen, path: 'invites' },
  Settings: { component: SettingsScreen, path: 'settings' },
  SignUp: { ...SignUp, component: AlreadyInScreen },
  Waitlist: { ...Waitlist, component: AlreadyInScreen },
  ResetPassword,
  Enquiry,
};

const admin = {
  ...member,
  Queue: { component: QueueScreen, path: 'admin/waitlist' },
  Enquiries: { component: EnquiriesScreen, path: 'admin/enquiries' },
  Import: { component: ImportScreen, path: 'admin/import', options: MODAL },
  Codes: { component: CodesScreen, path: 'admin/codes' },
  CodeBatch: { component: CodeBatchScreen, path: 'admin/codes/batch' },
  Member: { component: MemberScreen, path: 'admin/members/:id' },
  Members: { component: MembersScreen, path: 'admin/members' },
  AllRentals: { component: AllRentalsScreen, path: 'admin/rentals' },
  Claims: { component: ClaimsScreen, path: 'admin/claims' },
  SupportInbox: { component: SupportInboxScreen, path: 'admin/support' },
  Reports: { component: ReportsScreen, path: 'admin/reports' },
  Payouts: { component: PayoutsScreen, path: 'admin/payouts' },
  Collections: { component: CollectionsScreen, path: 'admin/collections' },
  CollectionEditor: {
    component: CollectionEditorScreen,
    path: 'admin/collection/:id?',
    options: MODAL,
  },
  AllStories: { component: AllStoriesScreen, path: 'admin/stories' },
  StoryEditor: {
    component: StoryEditorScreen,
    path: 'admin/story/:id?',
    options: MODAL,
  },
};

export const CLUB_ROUTES = { member, admin };
