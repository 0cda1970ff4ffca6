import { View } from 'react-native';
import { tint, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Text } from './Text';

export function Avatar({ person, size = 44 }) {
  const { colours } = useTheme();
  const disc = { width: size, height: size, borderRadius: size / 2 };
  if (person.avatarUrl)
    return <Photo small url={person.avatarUrl} style={disc} />;
  const [initial] = person.displayName ?? '';
  return (
    <View
      aria-hidden
      style={[
        disc,
        {
          alignItems: 'center',
          justifyContent: 'center',
          backgroundColor: tint(colours.accent),
        },
      ]}
    >
      {person.isClub ? (
        <Icon name="help-buoy" size={size * 0.6} tone="brass" />
      ) : (
        <Text
          variant="strong"
          tone="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
        >
          {initial?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}
