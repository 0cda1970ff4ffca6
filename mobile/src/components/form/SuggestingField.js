import { keepPreviousData } from '@tanstack/react-query';
import { ScrollView } from 'react-native';
import { suggestions } from '../../api/listings';
import { useRead } from '../../hooks/useRead';
import { useSettled } from '../../hooks/useSettled';
import { Stack } from '../layout/Stack';
import { Chips } from '../ui';
import { useField } from './Form';
import { TextField } from './TextField';

/** Designer, size or colour, offering the spellings that the club already uses. */
export function SuggestingField({ name }) {
  const { value, onChange, label } = useField(name);
  const { data } = useRead({
    ...suggestions(name, useSettled(value)),
    placeholderData: keepPreviousData,
  });
  return (
    <Stack gap={8}>
      <TextField name={name} autoCapitalize="words" autoCorrect={false} />
      {data?.items.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          <Chips
            label={`${label} suggestions`}
            wrap={false}
            values={data.items}
            nameOf={String}
            chosen={value}
            onPress={onChange}
          />
        </ScrollView>
      )}
    </Stack>
  );
}
