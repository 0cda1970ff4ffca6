// Every screen above the tabs, with its address, by who may open it.
import { InvitesScreen } from '../screens/InvitesScreen';
import { MembersScreen } from '../screens/MembersScreen';
import { QueueScreen } from '../screens/QueueScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { WaitlistScreen } from '../screens/WaitlistScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { Tabs } from './Tabs';

const ResetPassword = {
  component: ResetPasswordScreen,
  path: 'reset/:resetToken?',
};

const visitor = {
  Welcome: { component: WelcomeScreen, path: '' },
  SignUp: { component: SignUpScreen, path: 'invite/:code?' },
  Waitlist: { component: WaitlistScreen, path: 'waitlist' },
  SignIn: { component: SignInScreen, path: 'sign-in' },
  ResetPassword,
};

const member = {
  Tabs: {
    component: Tabs,
    screens: { Home: '', Closet: 'closet', Admin: 'admin' },
  },
  Invites: { component: InvitesScreen, path: 'invites' },
  Settings: { component: SettingsScreen, path: 'settings' },
  ResetPassword,
};

const admin = {
  ...member,
  Queue: { component: QueueScreen, path: 'admin/waitlist' },
  Members: { component: MembersScreen, path: 'admin/members' },
};

export const ROUTES = { visitor, member, admin };
