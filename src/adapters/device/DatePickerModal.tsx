import type { PropsWithChildren } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing, typography } from '@/theme';

interface DatePickerModalProps extends PropsWithChildren {
  title: string;
  onDone: () => void;
  onCancel: () => void;
}

/** Presents an inline date control above any open bottom sheet. */
export function DatePickerModal({ title, onDone, onCancel, children }: DatePickerModalProps) {
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable className="flex-1 bg-scrim" aria-hidden tabIndex={-1} onPress={onCancel} />
      <View className="bg-scrim">
        <View
          className="rounded-t-card bg-surface px-gutter pt-2"
          style={{ paddingBottom: insets.bottom + spacing.gutter }}
        >
          <View className="flex-row items-center">
            <Pressable role="button" className="p-3 active:opacity-70" onPress={onCancel}>
              <Text style={styles.action}>Cancel</Text>
            </Pressable>
            <Text role="heading" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Pressable role="button" className="p-3 active:opacity-70" onPress={onDone}>
              <Text style={styles.action}>Done</Text>
            </Pressable>
          </View>
          <View className="items-center">{children}</View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  action: { ...typography.subheading, color: colors.accentText },
  title: { ...typography.subheading, color: colors.text, flex: 1, textAlign: 'center' },
});
