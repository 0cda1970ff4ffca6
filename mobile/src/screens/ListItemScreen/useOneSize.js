import { useEffect } from 'react';

const ONE_SIZE = 'One size';
const UNSIZED_CATEGORIES = ['handbag', 'jewelry'];

/** A bag or jewel starts as "One size". A size that she gave is never replaced. */
export function useOneSize({ setValue, subscribe }) {
  useEffect(() => {
    let isProposed = false;
    return subscribe({
      formState: { values: true },
      callback({ name, values }) {
        if (name === 'size' && values.size !== ONE_SIZE) isProposed = false;
        if (name !== 'category' || (values.size && !isProposed)) return;
        isProposed = UNSIZED_CATEGORIES.includes(values.category);
        const size = isProposed ? ONE_SIZE : '';
        if (size !== values.size)
          setValue('size', size, { shouldDirty: true, shouldValidate: true });
      },
    });
  }, [setValue, subscribe]);
}
