import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/services/services';
import type { LocalValue, LocalValueListener } from './localValue';

interface LocalValueState<Value> {
  /** The default value until `isLoaded`, and after a failed read. */
  value: Value;
  isLoaded: boolean;
  updateValue: (getNextValue: (value: Value) => Value) => Promise<void>;
}

export function useLocalValue<Value>(localValue: LocalValue<Value>, userId: string): LocalValueState<Value> {
  const { storage } = useServices();
  const [loaded, setLoaded] = useState<{ userId: string; value: Value }>();

  useEffect(() => {
    let isSubscribed = true;
    const applyValue: LocalValueListener<Value> = (ownerId, value) => {
      if (isSubscribed && ownerId === userId) setLoaded({ userId, value });
    };
    const unsubscribe = localValue.subscribeToValue(applyValue);
    localValue.readValue(storage, userId).then(
      (value) => applyValue(userId, value),
      () => applyValue(userId, localValue.defaultValue),
    );
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [localValue, storage, userId]);

  const updateValue = useCallback(
    (getNextValue: (value: Value) => Value) => localValue.updateValue(storage, userId, getNextValue),
    [localValue, storage, userId],
  );

  const isLoaded = loaded?.userId === userId;
  return { value: isLoaded ? loaded.value : localValue.defaultValue, isLoaded, updateValue };
}
