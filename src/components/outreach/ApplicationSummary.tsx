import { View } from 'react-native';

import type { ApplicationResponse } from '@/api/generated';
import { Avatar, Card, StatusTag, Text } from '@/components/ui';
import { joinDetails } from '@/utils/text';

import { APPLICATION_STATUSES } from './statuses';

export function ApplicationSummary({ application }: { application: ApplicationResponse }) {
  const contact = joinDetails(application.contactName, application.contactEmail);

  return (
    <Card isFeatured>
      <View className="flex-row items-center gap-3">
        <Avatar name={application.schoolName} size={56} />
        <View className="flex-1 items-start gap-1">
          <Text variant="heading" role="heading">
            {application.schoolName}
          </Text>
          <StatusTag {...APPLICATION_STATUSES[application.status]} />
        </View>
      </View>
      {contact !== '' && <Text selectable>{contact}</Text>}
      {application.notes !== '' && <Text color="textMuted">{application.notes}</Text>}
    </Card>
  );
}
