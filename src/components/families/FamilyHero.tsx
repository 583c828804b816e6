import { View } from 'react-native';

import { Avatar, Icon, Text, type IconName } from '@/components/ui';

const CIRCLE_SIZE = 72;

interface FamilyHeroProps {
  /** The person whose avatar is drawn beside `icon`. */
  name: string;
  icon: IconName;
  title: string;
  message: string;
}

export function FamilyHero({ name, icon, title, message }: FamilyHeroProps) {
  return (
    <View className="items-center gap-4 pb-2">
      <View className="flex-row items-center rounded-full border border-outline py-2 pl-3 pr-2">
        <Avatar name={name} size={CIRCLE_SIZE} />
        <View className="-ml-3 rounded-full bg-background p-1">
          <View
            className="items-center justify-center rounded-full bg-accent"
            style={{ width: CIRCLE_SIZE, height: CIRCLE_SIZE }}
          >
            <Icon name={icon} size={32} />
          </View>
        </View>
      </View>
      <View className="w-full gap-1.5">
        <Text role="heading" variant="kpi" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}
