import { useQuery } from '@tanstack/react-query';

import type { SearchFilters } from '@/api/generated';
import { countMatchesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { formatCount, formatNumber } from '@/utils/numbers';

/** `countText` is "128 students" or "1,000+ students", and undefined until the count is known. */
export function useMatchCount(filters: SearchFilters) {
  const { data, refetch } = useQuery(countMatchesOptions({ query: filters }));
  const countText =
    data &&
    (data.isCapped ? `${formatNumber(data.count)}+ students` : formatCount(data.count, 'student'));
  return { countText, refetch };
}
