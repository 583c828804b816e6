import type { ProfileView } from '@/api/generated';
import { Divider, KpiRow, type KpiItem } from '@/components/ui';
import { formatGpa } from '@/utils/numbers';

const COLUMN_COUNT = 3;

function listAcademicKpis({ gradYear, gpa, gpaScale }: ProfileView): KpiItem[] {
  return [
    ...(gradYear === null ? [] : [{ value: gradYear, label: 'Class' }]),
    ...(gpa === null ? [] : [{ value: formatGpa(gpa), label: `GPA / ${gpaScale.toFixed(1)}` }]),
  ];
}

/** One row when everything fits; otherwise the featured stats get the first row to themselves. */
export function ProfileKpis({ profile }: { profile: ProfileView }) {
  const academicKpis = listAcademicKpis(profile);
  const allKpis = [...academicKpis, ...profile.featuredStats];
  if (allKpis.length <= COLUMN_COUNT) return <KpiRow items={allKpis} />;

  const scoreKpis = profile.testScores.map(({ name, score }) => ({ value: score, label: name }));
  return (
    <>
      <KpiRow items={profile.featuredStats.map((stat) => ({ ...stat, color: 'accentText' }))} />
      <Divider />
      <KpiRow items={[...academicKpis, ...scoreKpis].slice(0, COLUMN_COUNT)} />
    </>
  );
}
