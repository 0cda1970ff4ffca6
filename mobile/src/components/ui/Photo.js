import { Image } from 'expo-image';
import { memo, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SERVER_URL } from '../../device/address';
import { onSignOut, useSession } from '../../stores/session';
import { useTheme } from '../../theme';
import { Icon } from './Icon';

onSignOut(() => Platform.OS !== 'web' && Image.clearDiskCache());

// Memoised, as on the web each new source is fetched again.
const MembersImage = memo(function MembersImage({ path, label, fit }) {
  const token = useSession((session) => session.token);
  const source = useMemo(
    () => ({
      uri: SERVER_URL + path,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [path, token],
  );
  if (!token) return null;
  return (
    <Image
      source={source}
      recyclingKey={path}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
});

/** A photo from the club's media. With `small` it loads the thumbnail. */
export function Photo({ url, small, label = '', fit = 'cover', style }) {
  const { colours } = useTheme();
  return (
    <View
      aria-hidden={!label}
      style={[
        {
          alignItems: 'center',
          justifyContent: 'center',
          overflow: 'hidden',
          backgroundColor: colours.border,
        },
        style,
      ]}
    >
      {url ? (
        <MembersImage
          path={small ? `${url}/thumbnail` : url}
          label={label}
          fit={fit}
        />
      ) : (
        <Icon name="image-outline" size={28} tone="quiet" />
      )}
    </View>
  );
}
