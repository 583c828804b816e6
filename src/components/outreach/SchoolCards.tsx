import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { ApplicationResponse } from '@/api/generated';
import { Avatar, LinkCard, StatusTag, Text } from '@/components/ui';
import { useTasks } from '@/hooks/tracker/useTasks';
import { isDone } from '@/services/tracker/taskLists';
import { formatShortDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { APPLICATION_STATUSES } from './statuses';

interface SchoolCardsProps {
  profileId: string;
  applications: ApplicationResponse[];
}

export function SchoolCards({ profileId, applications }: SchoolCardsProps) {
  const navigation = useNavigation();
  const { tasks } = useTasks(profileId);

  return applications.map(({ id, schoolName, status, shareLink }) => {
    const dueDate = tasks.find((task) => task.applicationId === id && !isDone(task))?.dueDate;
    const details = joinDetails(
      dueDate && `Due ${formatShortDate(dueDate)}`,
      shareLink && 'Link on',
    );
    const appearance = APPLICATION_STATUSES[status];

    return (
      <LinkCard
        key={id}
        isCompact
        leading={<Avatar name={schoolName} size={48} />}
        title={schoolName}
        accessibilityLabel={joinDetails(schoolName, appearance.label, details)}
        onPress={() => navigation.navigate('Application', { applicationId: id })}
      >
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
          <StatusTag {...appearance} />
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        </View>
      </LinkCard>
    );
  });
}
