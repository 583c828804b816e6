import type { RosterStudentDetail } from '@/api/generated';
import { ReadOnlyTracker } from '@/components/tracker/ReadOnlyTracker';
import { Banner, KpiRow, ProgressRing } from '@/components/ui';
import { formatRelativeDay } from '@/utils/dates';
import { getFirstName } from '@/utils/text';

import { READINESS_COLORS } from '../roster/readiness';

interface StudentProgressProps {
  detail: RosterStudentDetail;
  onComment: () => void;
}

export function StudentProgress({ detail: { student, tasks }, onComment }: StudentProgressProps) {
  const firstName = getFirstName(student.displayName);

  return (
    <>
      <KpiRow
        items={[
          { value: student.gradYear ?? '–', label: 'Class' },
          { value: `${student.doneTaskCount}/${student.totalTaskCount}`, label: 'Tasks done' },
        ]}
      >
        <ProgressRing
          percent={student.completeness ?? 0}
          label="Profile completeness"
          caption="Profile"
          color={student.readiness ? READINESS_COLORS[student.readiness] : undefined}
        />
      </KpiRow>
      {student.isInactive && student.lastActiveAt && (
        <Banner
          tone="warning"
          icon="time"
          message={`${firstName} was last active ${formatRelativeDay(student.lastActiveAt)}.`}
          actionLabel="Check in"
          onAction={onComment}
        />
      )}
      <ReadOnlyTracker tasks={tasks} />
    </>
  );
}
