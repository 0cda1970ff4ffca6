import { TextInput, View } from 'react-native';
import { useTheme } from '../../theme';
import { Icon, IconButton } from '../ui';
import { useFormStyles } from './styles';

export function Input({ icon, trailing, isInvalid, style, ...props }) {
  const styles = useFormStyles();
  const { colours, name } = useTheme();
  return (
    <View>
      <TextInput
        aria-invalid={isInvalid}
        placeholderTextColor={colours.quiet}
        keyboardAppearance={name}
        style={[
          styles.box,
          styles.input,
          props.multiline && styles.multiline,
          icon && styles.withLeading,
          trailing && styles.withTrailing,
          isInvalid && styles.invalid,
          style,
        ]}
        {...props}
      />
      {icon && (
        <View style={styles.leading}>
          <Icon name={icon} tone="quiet" />
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

export const SearchBox = ({ label, value, onChangeText, ...props }) => (
  <Input
    aria-label={label}
    placeholder={label}
    icon="search"
    inputMode="search"
    autoCapitalize="none"
    autoCorrect={false}
    maxLength={100}
    value={value}
    onChangeText={onChangeText}
    trailing={
      value ? (
        <IconButton
          kind="bare"
          icon="close"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      ) : null
    }
    {...props}
  />
);
