import { BrokenLinkScreen } from '../screens/BrokenLinkScreen';
import { EnquiryScreen } from '../screens/EnquiryScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { RulesScreen } from '../screens/RulesScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { WaitlistScreen } from '../screens/WaitlistScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';

/** All that a visitor may open. */
export const DOOR_ROUTES = {
  Welcome: { component: WelcomeScreen },
  SignUp: { component: SignUpScreen },
  Waitlist: { component: WaitlistScreen },
  SignIn: { component: SignInScreen },
  ResetPassword: { component: ResetPasswordScreen },
  Enquiry: { component: EnquiryScreen },
  Rules: { component: RulesScreen },
  BrokenLink: { component: BrokenLinkScreen },
};
