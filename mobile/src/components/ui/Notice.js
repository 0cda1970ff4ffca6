import { useEffect } from 'react';
import { View } from 'react-native';
import { announce } from '../../device/announcing';
import { corners, tint, useTheme } from '../../theme';
import { Row } from '../layout/Stack';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  good: 'checkmark-circle',
  bad: 'alert-circle',
  caution: 'warning',
  accent: 'information-circle',
};

export function Notice({
  tone = 'accent',
  icon = ICONS[tone],
  text,
  isAnnounced = tone === 'bad',
  children,
}) {
  useEffect(() => announce(isAnnounced && text), [isAnnounced, text]);
  const { colours } = useTheme();
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      style={{
        gap: 8,
        padding: 12,
        borderRadius: corners.field,
        backgroundColor: tint(colours[tone]),
      }}
    >
      <Row gap={8}>
        <Icon name={icon} tone={tone} />
        <Text variant="small">{text}</Text>
      </Row>
      {children}
    </View>
  );
}
