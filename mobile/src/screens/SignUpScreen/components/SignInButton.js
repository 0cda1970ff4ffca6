import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui';
import { useDoor } from '../../../stores/door';

/** Leads to Sign in, with the email that she has typed in `form`. */
export function SignInButton({ form, ...props }) {
  const navigation = useNavigation();
  function open() {
    useDoor.setState({ email: form.getValues('email') });
    navigation.navigate('SignIn');
  }
  return <Button onPress={open} {...props} />;
}
