import { useQuery } from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns';

import type { Catalog, CatalogDiscipline } from '@/api/generated';
import { getCatalogOptions } from '@/api/generated/@tanstack/react-query.gen';
import { persistedQueryOptions } from '@/api/queryOptions';

// The catalog changes only when the server is deployed.
const CATALOG_STALE_TIME_MS = hoursToMilliseconds(12);

/** Disciplines, states, regions and limits. */
export function useCatalog() {
  return useQuery({
    ...getCatalogOptions(),
    ...persistedQueryOptions,
    staleTime: CATALOG_STALE_TIME_MS,
  });
}

export function findDiscipline(
  catalog: Catalog | undefined,
  code: string | null | undefined,
): CatalogDiscipline | undefined {
  return catalog?.disciplines.find((discipline) => discipline.code === code);
}
