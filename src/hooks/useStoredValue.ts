import type { UseQueryResult } from '@tanstack/react-query';
import {
  readStoredValue,
  writeStoredValue,
  type StoredValue,
} from '../services/database/storedValues';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useStoredValueQuery<Value>(storedValue: StoredValue<Value>): UseQueryResult<Value> {
  return useDatabaseQuery({
    queryKey: ['storedValue', storedValue.key],
    tables: [storedValue.table],
    queryFn: db => readStoredValue(db, storedValue),
  });
}

/** Returns the stored value, or undefined while it loads. */
export function useStoredValue<Value>(storedValue: StoredValue<Value>): Value | undefined {
  return useStoredValueQuery(storedValue).data;
}

export function useSetStoredValue<Value>(storedValue: StoredValue<Value>): (value: Value) => void {
  return useDatabaseMutation((tx, value: Value) => writeStoredValue(tx, storedValue, value)).mutate;
}
