import { ListCard, ListRow, type IconName } from '@/components/ui';

export interface Highlight {
  icon: IconName;
  title: string;
  description: string;
}

export function HighlightList({ title, items }: { title?: string; items: Highlight[] }) {
  return (
    <ListCard title={title}>
      {items.map((item) => (
        <ListRow key={item.title} icon={item.icon} title={item.title} subtitle={item.description} />
      ))}
    </ListCard>
  );
}
