import { Text as NativeText } from 'react-native';
import { typeScale, useTheme } from '../../theme';

export function Text({
  variant = 'body',
  tone = 'text',
  centred,
  grow,
  style,
  ...props
}) {
  const { colours } = useTheme();
  // The bounds make a long name or address wrap in a browser, as it does on a phone.
  const look = {
    color: colours[tone],
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
  };
  return (
    <NativeText
      style={[
        typeScale[variant],
        look,
        centred && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export const Quiet = (props) => (
  <Text variant="small" tone="quiet" {...props} />
);

export const Heading = ({ level = 2, ...props }) => (
  <Text role="heading" aria-level={level} variant="section" {...props} />
);
