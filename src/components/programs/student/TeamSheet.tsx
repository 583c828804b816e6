import { z } from 'zod';

import type { RosterStudent } from '@/api/generated';
import { Chip, ChipRow, FormSheet, FormTextField } from '@/components/ui';
import { useRosterSummary, useSetTeam } from '@/hooks/programs/useRoster';
import { useZodForm } from '@/hooks/useZodForm';

import { MAX_ROSTER_TEXT_LENGTH, teamSchema } from '../studentDetailsForm';

const teamFormSchema = z.object({ team: teamSchema });

/** Mount it to show it. */
export function TeamSheet({ student, onClose }: { student: RosterStudent; onClose: () => void }) {
  const teams = useRosterSummary().data?.teams ?? [];
  const setTeam = useSetTeam(student.profileId);
  const form = useZodForm({
    schema: teamFormSchema,
    initialValues: { team: student.team ?? '' },
    async onSubmit({ team }) {
      await setTeam.mutateAsync(team ?? null);
      onClose();
    },
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title="Change team"
      subtitle={student.displayName}
      form={form}
      submitLabel="Save"
      error={form.submitError}
    >
      <FormTextField
        name="team"
        label="Team or ensemble"
        hint="Pick one below, type a new name, or leave it empty."
        maxLength={MAX_ROSTER_TEXT_LENGTH}
      />
      <ChipRow>
        {teams.map((team) => (
          <Chip
            key={team}
            label={team}
            isSelected={team === form.values.team}
            onPress={() => void form.setFieldValue('team', team)}
          />
        ))}
      </ChipRow>
    </FormSheet>
  );
}
