import { Badge } from 'react-native-paper';

import { fonts } from '@/theme';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <Badge size={20} style={{ alignSelf: 'center', fontFamily: fonts.semibold, fontSize: 11 }}>
      {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
    </Badge>
  );
}
