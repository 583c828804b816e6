import { format } from 'date-fns';
import { View } from 'react-native';

import type { UpcomingEvent } from '@/api/generated';
import { Text } from '@/components/ui';
import { formatShortDate, formatTime, parseDate } from '@/utils/dates';

/** The ListRow props of a schedule event, in the editor and in the profile view. */
export function describeEvent({ title, startsAt, location }: UpcomingEvent) {
  const date = parseDate(startsAt);
  const time = `${format(date, 'EEE')}, ${formatShortDate(date)} at ${formatTime(date)}`;
  return {
    leading: <DateTile date={date} />,
    title,
    subtitle: location ? `${time}\n${location}` : time,
  };
}

/** Decorative: the row beside it gives the date in full. */
function DateTile({ date }: { date: Date }) {
  return (
    <View aria-hidden className="my-2 w-12 items-center rounded-input bg-surface py-1">
      <Text variant="captionStrong" color="accentText" allowFontScaling={false}>
        {format(date, 'MMM')}
      </Text>
      <Text variant="subheading" allowFontScaling={false} className="-mt-1">
        {format(date, 'd')}
      </Text>
    </View>
  );
}
