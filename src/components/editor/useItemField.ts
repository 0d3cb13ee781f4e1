import { useField } from 'formik';

import type { ItemValues } from '@/utils/itemValues';

/** A typed field of the editor's form. `error` is set once the user has tried to leave its step. */
export function useItemField<Name extends keyof ItemValues>(name: Name) {
  const [{ value }, meta, helpers] = useField<ItemValues[Name]>(name);
  return {
    value,
    error: meta.touched ? meta.error : undefined,
    setValue: (nextValue: ItemValues[Name]) => void helpers.setValue(nextValue),
  };
}
