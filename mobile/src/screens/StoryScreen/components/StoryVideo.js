import { useNavigation } from '@react-navigation/native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { videoAddress } from '../../../api/media';
import { Loaded } from '../../../components/layout';
import { SERVER_URL } from '../../../device/address';
import { useRead } from '../../../hooks/useRead';
import { styles } from '../StoryScreen.styles';

function Player({ url }) {
  const player = useVideoPlayer(SERVER_URL + url);
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('blur', () => player.pause()),
    [navigation, player],
  );
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      fullscreenOptions={{ enable: true }}
      style={styles.video}
    />
  );
}

export function StoryVideo({ id }) {
  // The address expires, so it is never stored. A new one would restart the video.
  const address = useRead({
    ...videoAddress(id),
    meta: { isFleeting: true },
    staleTime: 10 * 60_000,
    gcTime: 0,
  });
  return <Loaded query={address}>{({ url }) => <Player url={url} />}</Loaded>;
}
