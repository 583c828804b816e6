import { View } from 'react-native';

import { Card, Icon, Text, TextLink } from '@/components/ui';

interface ImportFileCardProps {
  fileName: string;
  description: string;
  onChange: () => void;
}

export function ImportFileCard({ fileName, description, onChange }: ImportFileCardProps) {
  return (
    <Card isCompact>
      <View className="flex-row items-center gap-3 px-1.5">
        <Icon name="document-text" size={28} color="accentText" />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </View>
        <TextLink label="Change" accessibilityLabel="Change file" onPress={onChange} />
      </View>
    </Card>
  );
}
