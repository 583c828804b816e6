import { View } from 'react-native';

import type { ContactRequestResponse } from '@/api/generated';
import { Card, StatusTag, Text } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { formatShortDate } from '@/utils/dates';
import { getFirstName, joinDetails } from '@/utils/text';

import { REMOVED_TEXT, STATUS_TAGS } from './requestText';

/** The contact request, shown above the first message. */
export function ThreadIntroduction({ request }: { request: ContactRequestResponse }) {
  const { role } = useCurrentUser();
  const { recruiter, student, status } = request;
  const title =
    role === 'parent' ? `Request for ${getFirstName(student.displayName)}` : 'Contact request';

  return (
    <Card className="mb-3">
      <View className="flex-row items-center gap-3">
        <Text variant="caption" color="textMuted" className="flex-1">
          {joinDetails(title, formatShortDate(request.createdAt))}
        </Text>
        <StatusTag {...STATUS_TAGS[status]} />
      </View>
      <Text selectable color={request.message === null ? 'textMuted' : 'text'}>
        {request.message ?? REMOVED_TEXT}
      </Text>
      {status === 'pending' && (
        <Text variant="caption" color="textMuted">
          {role !== 'recruiter' &&
            recruiter?.isVerified &&
            `Marquee verified that ${recruiter.displayName} works with ${recruiter.organizationName}. `}
          This request expires on {formatShortDate(request.expiresAt)}.
        </Text>
      )}
    </Card>
  );
}
