import { format } from 'date-fns';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { parseDate } from '@/utils/dates';

/** Decorative: the row beside it gives the date in full. */
export function DateTile({ date }: { date: string }) {
  const parsedDate = parseDate(date);
  return (
    <View aria-hidden className="my-2 w-12 items-center rounded-input bg-surface py-1">
      <Text variant="captionStrong" color="accentText" allowFontScaling={false}>
        {format(parsedDate, 'MMM')}
      </Text>
      <Text variant="subheading" allowFontScaling={false} className="-mt-1">
        {format(parsedDate, 'd')}
      </Text>
    </View>
  );
}
