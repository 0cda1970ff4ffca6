import { render } from '@testing-library/react-native';
import { Text } from 'react-native';
import { myInvites } from '../src/api/invites';
import { AppGuard } from '../src/components/failures';
import { queryClient } from '../src/services/queryCache';
import { launch, newMember, press, sees } from './support/app';

const FAILED = "We couldn't show this page";

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a screen that fails on what was kept opens when she tries again', async () => {
  const session = await newMember();
  queryClient.setQueryData([...myInvites.queryKey, 'pages'], {});
  launch({ session, link: 'peerpeer://invites' });
  await sees(FAILED);
  await press('Try again');
  await sees('3 of 3 invites left');
});

test('a failure outside any screen has a way on', async () => {
  let isBroken = true;
  function Frame() {
    if (isBroken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }
  render(
    <AppGuard>
      <Frame />
    </AppGuard>,
  );
  await sees(FAILED);
  isBroken = false;
  await press('Try again');
  await sees('Mended');
});
