import {
  readStoredValue,
  writeStoredValue,
  type StoredValue,
} from '../services/database/storedValues';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the stored value, or undefined while it loads. */
export function useStoredValue<Value>(storedValue: StoredValue<Value>): Value | undefined {
  return useDatabaseQuery({
    queryKey: ['storedValue', storedValue.key],
    tables: [storedValue.table],
    queryFn: db => readStoredValue(db, storedValue),
  }).data;
}

export function useSetStoredValue<Value>(storedValue: StoredValue<Value>): (value: Value) => void {
  return useDatabaseMutation((tx, value: Value) => writeStoredValue(tx, storedValue, value)).mutate;
}
