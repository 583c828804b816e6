import type { ProfileDetail } from '@/api/generated';
import { ListCard, ListRow } from '@/components/ui';
import { useOpenSection } from '@/hooks/profiles/useOpenSection';
import { listMissingItems } from '@/services/profiles/completeness';
import { listSectionNames } from '@/services/profiles/sections';

import { SECTIONS } from './sectionRegistry';

/** A row for each section, with what it holds or what it still needs. */
export function SectionListCard({ profile }: { profile: ProfileDetail }) {
  const openSection = useOpenSection();
  const missingItems = listMissingItems(profile);
  const missingVerb = profile.canEdit ? 'Add' : 'Needs';

  return (
    <ListCard>
      {listSectionNames(profile).map((name) => {
        const { title, icon, color, getSummary, placeholder } = SECTIONS[name];
        const missingText = missingItems
          .filter(({ section }) => section === name)
          .map(({ phrase }) => phrase)
          .join(' and ');
        return (
          <ListRow
            key={name}
            icon={icon}
            iconColor={color}
            title={title}
            subtitle={
              missingText ? `${missingVerb} ${missingText}` : getSummary(profile) || placeholder
            }
            subtitleColor={missingText ? 'warning' : 'textMuted'}
            onPress={() => openSection(name)}
          />
        );
      })}
    </ListCard>
  );
}
