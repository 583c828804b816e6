import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { Checkbox, ListRow } from '@/components/ui';
import type { CheckTask } from '@/hooks/tracker/useCheckTask';
import { durations, type ColorName } from '@/theme';

const ENTERING = FadeIn.duration(durations.slide);
const EXITING = FadeOut.duration(durations.fade);
const LAYOUT = LinearTransition.duration(durations.slide);

/** Every prop is a primitive or stable, so a change to one task re-renders one row. */
interface TaskRowProps {
  taskId: string;
  title: string;
  subtitle: string;
  subtitleColor: ColorName;
  isDone: boolean;
  canEdit: boolean;
  onCheck: CheckTask;
}

export const TaskRow = memo(function TaskRow({
  taskId,
  title,
  subtitle,
  subtitleColor,
  isDone,
  canEdit,
  onCheck,
}: TaskRowProps) {
  const navigation = useNavigation();

  return (
    <Animated.View entering={ENTERING} exiting={EXITING} layout={LAYOUT}>
      <ListRow
        title={title}
        subtitle={subtitle}
        subtitleColor={subtitleColor}
        isStruck={isDone}
        onPress={() => navigation.navigate('TaskDetail', { taskId })}
        leading={
          <Checkbox
            label={title}
            isChecked={isDone}
            isDisabled={!canEdit}
            onChange={(isChecked) => onCheck(taskId, isChecked)}
          />
        }
      />
    </Animated.View>
  );
});
