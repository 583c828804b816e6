import { View } from 'react-native';

import { Spinner } from '@/components/ui';

export function ViewerSpinner() {
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <Spinner />
    </View>
  );
}
