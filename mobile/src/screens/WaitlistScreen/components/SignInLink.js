import { Button } from '../../../components/ui';

/** Offered to everyone, since no answer may say whose email is a member's. */
export const SignInLink = () => (
  <Button compact kind="link" label="Already a member? Sign in" to="SignIn" />
);
