import { useState } from 'react';
import { ScrollView } from 'react-native';
import { TOUCH_SIZE } from '../../theme';
import { countryName, findCountries } from '../../utils/countries';
import { Icon, Quiet, Sheet, Text, Touchable } from '../ui';
import { FieldFrame, useField } from './Form';
import { SearchBox } from './Input';
import { useFormStyles } from './styles';

function CountrySheet({ chosen, onChoose, onClose }) {
  const styles = useFormStyles();
  const [query, setQuery] = useState('');
  const matches = findCountries(query);
  return (
    <Sheet title="Choose your country" hasOwnScroll onClose={onClose}>
      <SearchBox
        autoFocus
        label="Search countries"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => query && matches[0] && onChoose(matches[0].code)}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        {matches.length === 0 && (
          <Quiet centred>No country matches. Try fewer letters.</Quiet>
        )}
        {matches.map(({ code, name }) => (
          <Touchable
            key={code}
            onPress={() => onChoose(code)}
            style={[styles.picker, { minHeight: TOUCH_SIZE }]}
          >
            <Text>{name}</Text>
            {code === chosen && <Icon name="checkmark" tone="accent" />}
          </Touchable>
        ))}
      </ScrollView>
    </Sheet>
  );
}

export function CountrySelect() {
  const styles = useFormStyles();
  const { value, onChange, register, form, ...frame } = useField('country');
  const [isOpen, setOpen] = useState(false);
  const shown = countryName(value) ?? 'Choose';

  function close() {
    setOpen(false);
    form.setFocus('country');
  }

  function choose(code) {
    onChange(code);
    close();
  }

  return (
    <FieldFrame {...frame}>
      <Touchable
        ref={register}
        aria-label={`Country: ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.box, styles.picker, frame.error && styles.invalid]}
      >
        <Text tone={value ? 'text' : 'quiet'}>{shown}</Text>
        <Icon name="chevron-down" tone="quiet" />
      </Touchable>
      {isOpen && (
        <CountrySheet chosen={value} onChoose={choose} onClose={close} />
      )}
    </FieldFrame>
  );
}
