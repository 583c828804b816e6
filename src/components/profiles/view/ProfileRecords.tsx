import { View } from 'react-native';

import type { FilmLinkResponse, ProfileView, StatLineResponse } from '@/api/generated';
import { ListRow, Text } from '@/components/ui';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { groupItems } from '@/services/profiles/sections';

import { describeEvent } from './describeEvent';
import { RecordCard } from './RecordCard';

/** The cards below the gallery. */
export function ProfileRecords({ profile }: { profile: ProfileView }) {
  const academicRows = [
    ...(profile.schoolName ? [{ title: profile.schoolName, value: undefined }] : []),
    ...profile.testScores.map(({ name, score }) => ({ title: name, value: String(score) })),
  ].map((row, index) => ({ ...row, index }));

  return (
    <>
      <RecordCard
        title="More film"
        items={profile.filmLinks}
        renderItem={(link) => <FilmLinkRow key={link.id} link={link} />}
      />
      {groupItems(profile.statLines, (line) => line.season).map(({ title, items }) => (
        <RecordCard
          key={title}
          title={title}
          items={items}
          renderItem={(line) => <StatRow key={line.id} line={line} />}
        />
      ))}
      <RecordCard
        title="Credits"
        items={profile.credits}
        renderItem={({ id, role, production, year }) => (
          <ListRow
            key={id}
            title={role}
            subtitle={production}
            value={String(year)}
            titleLines={4}
          />
        )}
      />
      <RecordCard
        title="Awards"
        items={profile.awards}
        renderItem={({ id, title, year }) => (
          <ListRow
            key={id}
            icon="trophy"
            iconColor="warning"
            title={title}
            value={String(year)}
            titleLines={6}
          />
        )}
      />
      <RecordCard
        title="Coming up"
        items={profile.upcomingEvents}
        renderItem={(event) => <ListRow key={event.id} {...describeEvent(event)} titleLines={6} />}
      />
      <RecordCard
        title="School"
        items={academicRows}
        renderItem={({ index, title, value }) => (
          <ListRow
            key={index}
            icon={value ? 'document-text' : 'school'}
            title={title}
            value={value}
          />
        )}
      />
    </>
  );
}

function StatRow({ line }: { line: StatLineResponse }) {
  return (
    <View accessible className="min-h-[48px] flex-row items-center justify-between gap-3 py-2">
      <Text color="textMuted" className="flex-1">
        {line.label}
      </Text>
      <Text variant="subheading" align="right" className="max-w-[55%]">
        {line.value}
      </Text>
    </View>
  );
}

function FilmLinkRow({ link }: { link: FilmLinkResponse }) {
  const openUrl = useOpenUrl();

  return (
    <ListRow
      icon="open-outline"
      title={link.title}
      subtitle={link.host}
      accessibilityLabel={`${link.title}, opens ${link.host} outside Marquee`}
      onPress={() => openUrl(link.url)}
    />
  );
}
