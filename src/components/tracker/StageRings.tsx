import { View } from 'react-native';

import type { TaskSummary } from '@/api/generated';
import { ProgressRing, Text } from '@/components/ui';
import { getProgress, STAGES } from '@/services/tracker/taskLists';

import { STAGE_APPEARANCES } from './stages';

const RING_SIZE = 58;

export function StageRings({ tasks }: { tasks: readonly TaskSummary[] }) {
  return (
    <View className="flex-row">
      {STAGES.map((stage) => {
        const { label, ringColor } = STAGE_APPEARANCES[stage];
        const { percent, totalCount } = getProgress(tasks.filter((task) => task.stage === stage));
        return (
          <View key={stage} className="flex-1 items-center gap-1.5">
            <ProgressRing
              label={label}
              percent={percent}
              color={ringColor}
              size={RING_SIZE}
              valueText={totalCount === 0 ? 'Later' : undefined}
            />
            <Text variant="caption" color="textMuted" align="center">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
