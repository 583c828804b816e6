import { View } from 'react-native';

import type { ApplicationResponse } from '@/api/generated';
import { Avatar, Card, Icon, StatusTag, Text, type IconName } from '@/components/ui';

import { APPLICATION_STATUSES } from './statuses';

function ContactLine({ icon, text }: { icon: IconName; text: string | null }) {
  if (!text) return null;
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} color="accentText" />
      <Text selectable className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function ApplicationSummary({ application }: { application: ApplicationResponse }) {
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
      <ContactLine icon="person" text={application.contactName} />
      <ContactLine icon="mail" text={application.contactEmail} />
      {application.notes !== '' && <Text color="textMuted">{application.notes}</Text>}
    </Card>
  );
}
