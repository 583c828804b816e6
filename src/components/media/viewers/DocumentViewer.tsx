import { openBrowserAsync } from 'expo-web-browser';
import { View } from 'react-native';

import { Button, Text, useToast } from '@/components/ui';
import { formatFileSize } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

import { MEDIA_KINDS } from '../mediaKinds';
import { MediaPoster } from '../MediaPoster';
import type { ViewerProps } from './viewerProps';

/** The in-app browser shows a PDF itself on iOS, and hands it to the PDF viewer on Android. */
export function DocumentViewer({ item, url }: ViewerProps) {
  const toast = useToast();

  return (
    <View className="flex-1 items-center justify-center gap-6 px-6 pb-6">
      <MediaPoster item={item} className="h-56 w-44 shrink rounded-poster" />
      <View className="gap-1">
        <Text variant="heading" align="center">
          {item.title}
        </Text>
        <Text color="textMuted" align="center">
          {joinDetails(MEDIA_KINDS.document.label, formatFileSize(item.sizeBytes))}
        </Text>
      </View>
      <Button
        label="Open PDF"
        icon="open-outline"
        onPress={() => openBrowserAsync(url).catch(toast.showError)}
        className="min-w-[200px]"
      />
    </View>
  );
}
