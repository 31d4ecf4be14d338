import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { LocationForm } from '../domain/locationForm';
import { OWNED_ENTRY_SOURCE_TABLES } from '../services/database/schema/ownedEntries';
import { locations } from '../services/database/schema/userData';
import {
  getUnassignedTotals,
  listLocations,
  type LocationSummary,
  type UnassignedTotals,
} from '../services/locations/locationQueries';
import { createLocation, updateLocation } from '../services/locations/locationWrites';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useLocations(): UseQueryResult<LocationSummary[]> {
  return useDatabaseQuery({
    queryKey: ['locations'],
    tables: [locations, ...OWNED_ENTRY_SOURCE_TABLES],
    queryFn: listLocations,
  });
}

export function useUnassignedTotals(): UseQueryResult<UnassignedTotals> {
  return useDatabaseQuery({
    queryKey: ['unassignedTotals'],
    tables: OWNED_ENTRY_SOURCE_TABLES,
    queryFn: getUnassignedTotals,
  });
}

/**
 * Returns a function that updates `locationId`, or creates a location when it is undefined, and
 * resolves to the id. It rejects on failure, so that the form can show the error beside its field.
 */
export function useSaveLocation(locationId?: string): (form: LocationForm) => Promise<string> {
  const { database } = useServices();
  return form =>
    database.transaction(async tx => {
      if (locationId === undefined) {
        return (await createLocation(tx, form)).locationId;
      }
      await updateLocation(tx, locationId, form);
      return locationId;
    });
}
