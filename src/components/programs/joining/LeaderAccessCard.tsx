import { ListCard, ListRow } from '@/components/ui';

export function LeaderAccessCard() {
  return (
    <ListCard title="What a program’s leaders see">
      <ListRow
        icon="person"
        iconColor="success"
        title="The profile"
        subtitle="Bio, school, city, grades, stats or credits, media and event dates"
      />
      <ListRow
        icon="checkmark-done"
        iconColor="success"
        title="Progress"
        subtitle="Which suggested tasks are done, and the last day active. They can leave comments."
      />
      <ListRow
        icon="lock-closed"
        title="Never these"
        subtitle="Task notes, your own tasks, applications, requests and messages. Leaders can’t change anything."
      />
    </ListCard>
  );
}
