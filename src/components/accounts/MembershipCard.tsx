import type { MembershipStatus, MembershipSummary } from '@/api/generated';
import { ListCard, ListRow, StatusTag } from '@/components/ui';
import type { Tone } from '@/theme';

const STATUS_TAGS: Record<MembershipStatus, { label: string; tone: Tone }> = {
  pending: { label: 'In review', tone: 'warning' },
  active: { label: 'Verified', tone: 'success' },
  rejected: { label: 'Not verified', tone: 'danger' },
};

export function MembershipCard({ membership }: { membership: MembershipSummary }) {
  return (
    <ListCard title="Your details" accessory={<StatusTag {...STATUS_TAGS[membership.status]} />}>
      <ListRow icon="business" title={membership.organizationName} subtitle={membership.title} />
      <ListRow
        icon="link"
        title="Staff page"
        subtitle={membership.staffUrl.replace(/^https?:\/\//, '')}
      />
    </ListCard>
  );
}
