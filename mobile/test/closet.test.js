import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import * as Picker from 'expo-image-picker';
import { queryClient } from '../src/services/queryCache';
import { callerWith, launch, newMember, press, sees } from './support/app';

test('a denied camera offers the library', async () => {
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  Picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true });
  launch({ session: await newMember(), link: 'peerpeer://list' });
  await press('Take a photo');
  await press('Choose from library');

  expect(Picker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 10 }),
  );
});

test('what she browsed shows after a restart offline, with writes off', async () => {
  const session = await newMember();
  const { id } = await callerWith(session.token).post('/listings', {
    status: 'draft',
    title: 'Velvet cape',
  });
  const link = `peerpeer://pieces/${id}`;
  launch({ session, link });
  await sees('Velvet cape');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('browsed')).toContain('Velvet cape'),
  );
  screen.unmount();
  queryClient.clear();

  onlineManager.setOnline(false);
  launch({ link });
  await sees("You're offline");
  await sees('Velvet cape');
  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: `${process.env.EXPO_PUBLIC_API_URL}/health`,
    }),
  );
});
