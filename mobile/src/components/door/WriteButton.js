import { useNavigation } from '@react-navigation/native';
import { useDoor } from '../../stores/door';
import { Button } from '../ui';

/** Leads to "Write to the club". `emailOf` gives the address that she has typed, if any. */
export function WriteButton({ topic, emailOf, ...props }) {
  const navigation = useNavigation();
  function open() {
    useDoor.setState({ email: emailOf?.() ?? '' });
    navigation.navigate('Enquiry', { topic });
  }
  return (
    <Button
      compact
      kind="secondary"
      label="Write to the club"
      onPress={open}
      {...props}
    />
  );
}
