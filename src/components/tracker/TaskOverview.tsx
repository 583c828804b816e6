import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { TaskResponse } from '@/api/generated';
import { Card, Checkbox, ListCard, ListRow, StatusTag, Text } from '@/components/ui';
import { useOpenSection } from '@/hooks/profiles/useOpenSection';
import { useCheckTask } from '@/hooks/tracker/useCheckTask';
import { useForegroundTime } from '@/hooks/tracker/useForegroundTime';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { isDone } from '@/services/tracker/taskLists';
import { capitalizeText } from '@/utils/text';

import { STAGE_APPEARANCES } from './stages';
import { describeTaskTiming } from './taskTiming';

/** The task's checkbox, guidance and links. */
export function TaskOverview({ task, canEdit }: { task: TaskResponse; canEdit: boolean }) {
  const checkTask = useCheckTask(task.profileId);
  const timing = describeTaskTiming(task, useForegroundTime());
  const stage = STAGE_APPEARANCES[task.stage];

  return (
    <>
      <Card isFeatured>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <StatusTag label={stage.label} tone={stage.tone} />
          <Text variant="captionStrong" color={isDone(task) ? 'success' : timing.color}>
            {capitalizeText(timing.text)}
          </Text>
        </View>
        <View className="flex-row items-center gap-3">
          <Checkbox
            label={task.title}
            isChecked={isDone(task)}
            isDisabled={!canEdit}
            onChange={(isChecked) => checkTask(task.id, isChecked)}
          />
          <Text role="heading" variant="heading" className="flex-1">
            {task.title}
          </Text>
        </View>
        {task.guidance ? <Text color="textMuted">{task.guidance}</Text> : null}
      </Card>
      <TaskLinks task={task} />
    </>
  );
}

function TaskLinks({ task }: { task: TaskResponse }) {
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const openUrl = useOpenUrl();
  const { section, linkLabel, linkUrl, applicationId } = task;

  if (!section && !linkUrl && !applicationId) return null;
  return (
    <ListCard>
      {section && (
        <ListRow
          icon="person"
          title={`Open ${capitalizeText(section)}`}
          subtitle="Related profile section"
          onPress={() => openSection(section)}
        />
      )}
      {linkLabel && linkUrl ? (
        <ListRow
          icon="open-outline"
          iconColor="info"
          title={linkLabel}
          subtitle="Official site, opens in your browser"
          onPress={() => openUrl(linkUrl)}
        />
      ) : null}
      {applicationId ? (
        <ListRow
          icon="school"
          title="Open this application"
          onPress={() => navigation.navigate('Application', { applicationId }, { pop: true })}
        />
      ) : null}
    </ListCard>
  );
}
