import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList } from 'react-native';
import { queryClient } from '../src/services/queryCache';
import {
  callerWith,
  fill,
  isIn,
  launch,
  newMember,
  press,
  quit,
  sees,
  setConnected,
} from './support/app';
import { library } from './support/standIns/pictures';

const HUGE_PHOTO = {
  uri: require.resolve('../public/preview.jpg'),
  mimeType: 'image/jpeg',
  width: 16_320,
  height: 12_240,
};

const stored = () => AsyncStorage.getItem('browsed');
const seesPhoto = async () =>
  expect(await screen.findByLabelText('Photos 1')).toHaveProp(
    'accessible',
    true,
  );

test('a denied camera offers the library, whose photo is decoded small and released', async () => {
  library.choice = HUGE_PHOTO;
  launch({ session: await newMember(), link: 'peerpeer://list' });
  await press('Take a photo');
  await press('Choose from library');

  await seesPhoto();
  expect(library).toMatchObject({ decodedSides: [1600], unreleased: 0 });
});

test('a photo picked while Android ends the app returns to its form', async () => {
  launch({ session: await newMember(), link: 'peerpeer://list' });
  await press('Choose photos');
  await quit();

  library.pending = HUGE_PHOTO;
  launch();
  await seesPhoto();
});

test('a screen reader hears errors and toasts', async () => {
  const hears = (text) =>
    waitFor(() =>
      expect(
        AccessibilityInfo.announceForAccessibilityWithOptions,
      ).toHaveBeenCalledWith(expect.stringMatching(text), { queue: true }),
    );
  launch({ session: await newMember(), link: 'peerpeer://list' });
  await fill({ 'Retail value': 'a lot' });
  await press('Save as draft');
  await hears(/^Retail value /);
  expect(screen.getByLabelText('Retail value').props.accessibilityHint).toMatch(
    /^Retail value /,
  );

  await fill({ 'Retail value': '900' });
  await press('Save as draft');
  await hears(/Saved to your closet/);
});

test('what she browsed shows after a cold start offline, with writes off', async () => {
  const session = await newMember();
  const { id } = await callerWith(session.token).post('/listings', {
    status: 'draft',
    title: 'Velvet cape',
  });
  const link = `peerpeer://pieces/${id}`;
  launch({ session, link });
  await sees('Velvet cape');
  await waitFor(async () => expect(await stored()).toContain('Velvet cape'));
  await quit();

  await setConnected(false);
  launch({ link });
  await sees("You're offline");
  await sees('Velvet cape');
  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
});

test('a full cache keeps its newest reads', async () => {
  launch({ session: await newMember() });
  await isIn();
  const now = Date.now();
  for (let n = 1; n <= 30; n += 1)
    queryClient.setQueryData([`/read/${n}`], ['x'.repeat(100_000)], {
      updatedAt: now - n,
    });

  await waitFor(async () => expect(await stored()).toContain('/read/9"'));
  expect(await stored()).not.toContain('/read/11"');
});

test('a network blip leaves a list and its rows mounted', async () => {
  launch({ session: await newMember(), link: 'peerpeer://invites' });
  const before = await screen.findByText('3 of 3 invites left');
  await setConnected(false);
  await sees("You're offline");

  expect(before).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(FlatList).props).toMatchObject({
    onRefresh: expect.any(Function),
    removeClippedSubviews: false,
  });
});
