import { View, type ViewProps } from 'react-native';

export function Image(props: ViewProps) {
  return <View {...props} />;
}

Image.clearDiskCache = jest.fn(async () => true);
Image.clearMemoryCache = jest.fn(async () => true);
Image.prefetch = jest.fn(async () => true);
