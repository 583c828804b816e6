import { getYear } from 'date-fns';
import { useFormikContext } from 'formik';
import { View } from 'react-native';

import {
  updateStatsSection,
  type StatLineInput,
  type StatLineResponse,
  type SuggestedStat,
} from '@/api/generated';
import { zStatLineInput } from '@/api/generated/zod.gen';
import { Chip, ChipRow, FormSwitchRow, FormTextField, Icon } from '@/components/ui';
import { findDiscipline } from '@/hooks/profiles/useCatalog';
import { statSchema } from '@/services/profiles/itemSchemas';
import { getMaxLength } from '@/utils/textSchemas';

import type { ItemFieldsProps, ListDefinition } from './types';

/** The unit goes in the label, so that the value stays short enough for a KPI. */
function formatStatLabel({ label, unit }: SuggestedStat): string {
  return unit ? `${label} (${unit})` : label;
}

function StatFields({ profile, catalog }: ItemFieldsProps) {
  const { values, setFieldValue } = useFormikContext<StatLineInput>();
  const suggestions = findDiscipline(catalog, profile.sections.basics.discipline)?.stats ?? [];
  const selectedStat = suggestions.find((stat) => formatStatLabel(stat) === values.label);
  const maxFeaturedCount = catalog.limits.featuredStatCount;
  const otherFeaturedStats = profile.sections.stats.items.filter(
    ({ id, featured }) => featured && id !== values.id,
  );
  const canFeature = otherFeaturedStats.length < maxFeaturedCount;

  return (
    <>
      <ChipRow isScrollable>
        {suggestions.map((stat) => (
          <Chip
            key={stat.label}
            label={stat.label}
            isSelected={stat === selectedStat}
            onPress={() => void setFieldValue('label', formatStatLabel(stat))}
          />
        ))}
      </ChipRow>
      <FormTextField
        name="label"
        label="Stat"
        placeholder="Pick one above, or type your own"
        maxLength={getMaxLength(zStatLineInput.shape.label)}
      />
      <View className="flex-row gap-3">
        <FormTextField
          name="value"
          label="Result"
          placeholder={selectedStat?.example}
          keyboardType="numbers-and-punctuation"
          maxLength={getMaxLength(zStatLineInput.shape.value)}
          className="flex-1"
        />
        <FormTextField
          name="season"
          label="Season"
          maxLength={getMaxLength(zStatLineInput.shape.season)}
          className="flex-1"
        />
      </View>
      <FormSwitchRow
        name="featured"
        label="Feature it"
        description={
          canFeature
            ? `Up to ${maxFeaturedCount} stats lead the profile.`
            : `${maxFeaturedCount} stats are featured already. Turn one off first.`
        }
        isDisabled={!canFeature && !values.featured}
      />
    </>
  );
}

export const statList: ListDefinition<StatLineInput, StatLineResponse> = {
  section: 'stats',
  noun: 'stat',
  empty: {
    icon: 'stats-chart',
    title: 'No stats yet',
    message: 'Start with the number you’d tell a coach first.',
  },
  getItems: (profile) => profile.sections.stats.items,
  request: updateStatsSection,
  schema: statSchema,
  createValues: (items) => ({
    season: items.at(0)?.season ?? `${getYear(new Date())} season`,
    label: '',
    value: '',
    featured: false,
  }),
  toValues: (line) => line,
  Fields: StatFields,
  describeItem: ({ label, value, featured }) => ({
    title: label,
    subtitle: featured ? 'Featured' : undefined,
    value,
    leading: (
      <Icon
        name={featured ? 'star' : 'star-outline'}
        color={featured ? 'warning' : 'inputOutline'}
      />
    ),
  }),
  getGroupTitle: (line) => line.season,
};
