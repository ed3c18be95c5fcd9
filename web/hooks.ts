import { useLayoutEffect, useState } from 'preact/hooks';

/** Returns the current value of a store. preact/compat's useSyncExternalStore would load all of compat. */
export function useStoreValue<Value>(
  subscribe: (listener: () => void) => () => void,
  getValue: () => Value,
): Value {
  const [value, setValue] = useState(getValue);
  useLayoutEffect(() => subscribe(() => setValue(getValue())), [subscribe, getValue]);
  return value;
}
