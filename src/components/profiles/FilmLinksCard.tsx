import { useState } from 'react';

import type { FilmLinkResponse } from '@/api/generated';
import { Button, ListCard, ListRow, Text } from '@/components/ui';
import { useCatalog } from '@/hooks/profiles/useCatalog';
import { useIsReadOnly, useProfile } from '@/hooks/profiles/useProfile';

import { filmLinkList } from './lists/filmLinkList';
import { ItemSheet } from './lists/ItemSheet';
import type { ItemFieldsProps } from './lists/types';

/** Edits the links to film that is hosted elsewhere. */
export function FilmLinksCard({ profileId }: { profileId: string }) {
  const { data: profile } = useProfile(profileId);
  const { data: catalog } = useCatalog();
  return profile && catalog ? <LoadedFilmLinksCard profile={profile} catalog={catalog} /> : null;
}

function LoadedFilmLinksCard({ profile, catalog }: ItemFieldsProps) {
  const [edit, setEdit] = useState<{ item: FilmLinkResponse | null } | null>(null);
  const isReadOnly = useIsReadOnly(profile);
  const links = filmLinkList.getItems(profile);
  const maxCount = catalog.limits.filmLinkCount;
  if (!profile.canEdit && links.length === 0) return null;

  return (
    <>
      <ListCard
        title={filmLinkList.empty.title}
        subtitle={links.length === 0 ? filmLinkList.empty.message : undefined}
        accessory={
          <Text variant="caption" color="textMuted">
            {links.length} of {maxCount}
          </Text>
        }
      >
        {links.map((item) => (
          <ListRow
            key={item.id}
            {...filmLinkList.describeItem(item)}
            onPress={isReadOnly ? undefined : () => setEdit({ item })}
          />
        ))}
        {!isReadOnly && links.length < maxCount && (
          <Button
            variant="text"
            icon="add"
            label="Add link"
            onPress={() => setEdit({ item: null })}
          />
        )}
      </ListCard>
      {edit && (
        <ItemSheet
          list={filmLinkList}
          item={edit.item}
          profile={profile}
          catalog={catalog}
          onClose={() => setEdit(null)}
        />
      )}
    </>
  );
}
