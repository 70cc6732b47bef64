export { defineLocalValue } from './localValue';
export * from './preferences';
export { useLocalValue } from './useLocalValue';
export { useSavePreferences } from './useSavePreferences';
