import { useState } from 'react';
import { View } from 'react-native';

import type { ViewingOrganization } from '@/api/generated';
import { Avatar, Card, Divider, ListRow, Sheet, TextLink } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useProfileViews } from '@/hooks/outreach/useProfileViews';
import { formatRelativeDay } from '@/utils/dates';

import { countViews, WeeklyViewsChart } from './WeeklyViewsChart';

const PREVIEW_COUNT = 2;

function OrganizationRows({ organizations }: { organizations: ViewingOrganization[] }) {
  return (
    <View>
      {organizations.map(({ name, lastViewedOn }) => (
        <View key={name}>
          <Divider />
          <ListRow
            leading={<Avatar name={name} size={36} />}
            title={name}
            subtitle={`Viewed ${formatRelativeDay(lastViewedOn)}`}
          />
        </View>
      ))}
    </View>
  );
}

/** Renders nothing for a profile that nobody has viewed and nobody can find. */
export function ProfileViewsCard({ profileId }: { profileId: string }) {
  const { visibility } = useSelectedStudent();
  const { data } = useProfileViews(profileId);
  const [isListOpen, setIsListOpen] = useState(false);
  if (!data) return null;

  const { weeks, organizations } = data;
  if (!weeks.some(countViews)) {
    if (visibility !== 'recruiters') return null;
    return (
      <Card
        title="Who’s looking"
        subtitle="No views yet. Sending an introduction is the quickest way to get one."
      />
    );
  }

  return (
    <>
      <Card
        title="Who’s looking"
        subtitle={`The last ${weeks.length} weeks`}
        accessory={
          organizations.length > PREVIEW_COUNT && (
            <TextLink
              label="See all"
              accessibilityLabel="See all viewers"
              onPress={() => setIsListOpen(true)}
            />
          )
        }
      >
        <WeeklyViewsChart weeks={weeks} />
        {organizations.length > 0 && (
          <OrganizationRows organizations={organizations.slice(0, PREVIEW_COUNT)} />
        )}
      </Card>
      <Sheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title="Who’s looking"
        subtitle="Organizations whose verified recruiters opened the profile."
      >
        <OrganizationRows organizations={organizations} />
      </Sheet>
    </>
  );
}
