import { View } from 'react-native';

import { Button, Card, IconTile, Text, useToast } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useReminderPrompt } from '@/hooks/tracker/useReminderPrompt';
import { useTasks } from '@/hooks/tracker/useTasks';
import { isDone } from '@/services/tracker/taskLists';

/** Explains reminders before the system prompt, and only after a first task is done. */
export function ReminderPromptCard() {
  const { tasks } = useTasks(useSelectedStudent().profileId);
  const { isVisible, accept, dismiss } = useReminderPrompt();
  const toast = useToast();

  async function handleAccept() {
    if (await accept()) toast.showSuccess('Reminders are on for this phone.');
    else toast.showInfo('Notifications are off in your phone’s settings, so we’ll email you.');
  }

  if (!isVisible || !tasks.some(isDone)) return null;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon="notifications" color="warning" />
        <View className="flex-1">
          <Text variant="bodyStrong">Want a nudge on this phone?</Text>
          <Text variant="caption" color="textMuted">
            Once a week at most, and only when a task is due.
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button size="small" label="Remind me" onPress={handleAccept} className="grow" />
        <Button
          size="small"
          variant="secondary"
          label="Not now"
          onPress={dismiss}
          className="grow"
        />
      </View>
    </Card>
  );
}
