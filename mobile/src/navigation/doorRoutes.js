import { EnquiryScreen } from '../screens/EnquiryScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { WaitlistScreen } from '../screens/WaitlistScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';

/** All that a visitor may open, with its address. */
export const DOOR_ROUTES = {
  Welcome: { component: WelcomeScreen, path: '' },
  SignUp: { component: SignUpScreen, path: 'invite/:code?' },
  Waitlist: { component: WaitlistScreen, path: 'waitlist' },
  SignIn: { component: SignInScreen, path: 'sign-in' },
  ResetPassword: { component: ResetPasswordScreen, path: 'reset/:resetToken' },
  Enquiry: { component: EnquiryScreen, path: 'write/:topic?' },
};
