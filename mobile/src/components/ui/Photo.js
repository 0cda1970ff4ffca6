import { focusManager, onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { memo, useEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SERVER_URL } from '../../device/address';
import { onSignOut, useSession } from '../../stores/session';
import { useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CENTRED = { alignItems: 'center', justifyContent: 'center' };

onSignOut(() => Platform.OS !== 'web' && Image.clearDiskCache());

// Memoised, as on the web each new source is fetched again.
const MembersImage = memo(function MembersImage({
  path,
  label,
  fit,
  onFailed,
}) {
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
      onError={() => onFailed(path)}
      style={StyleSheet.absoluteFill}
    />
  );
});

/** Any photo is tried again when she is back in the app, or online. */
function NotLoaded({ hasButton, small, onRetry }) {
  useEffect(() => {
    const stops = [focusManager, onlineManager].map((manager) =>
      manager.subscribe((isBack) => isBack && onRetry()),
    );
    return () => stops.forEach((stop) => stop());
  }, [onRetry]);
  if (!hasButton) return <Icon name="image-outline" size={28} tone="quiet" />;
  return (
    <Touchable
      once
      aria-label="Load photo again"
      onPress={onRetry}
      style={[StyleSheet.absoluteFill, CENTRED, { gap: 8 }]}
    >
      <Icon name="refresh" size={28} tone="text" />
      {!small && (
        <Text centred variant="label">
          Load photo again
        </Text>
      )}
    </Touchable>
  );
}

function Picture({ url, small, label, fit = 'cover', onOpen }) {
  const path = small ? `${url}/thumbnail` : url;
  const [failedPath, setFailedPath] = useState(null);
  if (failedPath === path) {
    return (
      <NotLoaded
        hasButton={Boolean(label)}
        small={small}
        onRetry={() => setFailedPath(null)}
      />
    );
  }
  const image = (
    <MembersImage
      path={path}
      label={label}
      fit={fit}
      onFailed={setFailedPath}
    />
  );
  if (!onOpen) return image;
  return (
    <Touchable
      aria-label="Open photo"
      onPress={() => onOpen(url)}
      style={StyleSheet.absoluteFill}
    >
      {image}
    </Touchable>
  );
}

/**
 * A photo from the club's media. With `small` it loads the thumbnail. One with a
 * `label` becomes a button if it fails to load, so it takes `onOpen` and sits in no other.
 */
export function Photo({ url, label = '', style, ...picture }) {
  const { colours } = useTheme();
  return (
    <View
      aria-hidden={!label}
      style={[
        CENTRED,
        { overflow: 'hidden', backgroundColor: colours.border },
        style,
      ]}
    >
      {url ? (
        <Picture url={url} label={label} {...picture} />
      ) : (
        <Icon name="image-outline" size={28} tone="quiet" />
      )}
    </View>
  );
}
