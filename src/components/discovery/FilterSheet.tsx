import { useState } from 'react';
import { View } from 'react-native';

import type { SearchFilters } from '@/api/generated';
import { Button, QueryState, Sheet, SkeletonGroup, SkeletonRows } from '@/components/ui';
import { useMatchCount } from '@/hooks/discovery/useMatchCount';
import { useCatalog } from '@/hooks/profiles/useCatalog';

import { changeFilters, compactFilters } from './filters';
import { FilterFields } from './FilterFields';

interface FilterSheetProps {
  filters: SearchFilters;
  /** The search field's filter, which narrows the count but is not edited here. */
  name: string | null;
  onApply: (filters: SearchFilters) => void;
  onClose: () => void;
}

/** Edits a draft of `filters`. Mount it to open it. */
export function FilterSheet({ filters, name, onApply, onClose }: FilterSheetProps) {
  const [draft, setDraft] = useState(filters);
  const catalogQuery = useCatalog();
  const { countText } = useMatchCount(compactFilters({ ...draft, name }));

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Filters"
      footer={
        <View className="flex-row gap-2">
          <Button label="Clear" variant="secondary" onPress={() => setDraft({})} />
          <Button
            label={`Show ${countText ?? 'students'}`}
            className="flex-1"
            onPress={() => {
              onApply(draft);
              onClose();
            }}
          />
        </View>
      }
    >
      <QueryState
        query={catalogQuery}
        skeleton={
          <SkeletonGroup>
            <SkeletonRows count={6} hasAvatar={false} />
          </SkeletonGroup>
        }
      >
        {(catalog) => (
          <FilterFields
            catalog={catalog}
            filters={draft}
            onChange={(change) => setDraft((current) => changeFilters(current, change))}
          />
        )}
      </QueryState>
    </Sheet>
  );
}
