import { useField } from 'formik';
import { useState } from 'react';
import { z } from 'zod';

import { zBasicsUpdate } from '@/api/generated/zod.gen';
import { Chip, ChipRow, FieldFrame, FormSheet, FormTextField } from '@/components/ui';
import { useZodForm } from '@/hooks/useZodForm';
import { createRequiredTextSchema, getMaxLength } from '@/utils/textSchemas';

const positionSchema = zBasicsUpdate.shape.positionOrFocus.unwrap().element;
const customPositionSchema = z.object({
  position: createRequiredTextSchema(positionSchema, 'Type a name.'),
});

interface PositionsFieldProps {
  name: string;
  label: string;
  suggestions: readonly string[];
  maxCount: number;
  isReadOnly: boolean;
}

/** Catalog positions and custom ones as chips. The order of selection is the order shown. */
export function PositionsField({
  name,
  label,
  suggestions,
  maxCount,
  isReadOnly,
}: PositionsFieldProps) {
  const [{ value: positions }, { error }, { setValue }] = useField<string[]>(name);
  const [isAddingCustom, setIsAddingCustom] = useState(false);
  const isFull = positions.length >= maxCount;
  const choices = isReadOnly ? positions : [...new Set([...suggestions, ...positions])];

  const customForm = useZodForm({
    schema: customPositionSchema,
    initialValues: { position: '' },
    async onSubmit({ position }, { resetForm }) {
      await setValue([...new Set([...positions, position])]);
      setIsAddingCustom(false);
      resetForm();
    },
  });

  function getHint() {
    if (isReadOnly) return positions.length === 0 ? 'None picked yet.' : undefined;
    return isFull
      ? `That’s ${maxCount}. Remove one to pick another.`
      : 'Pick your strongest first.';
  }

  function togglePosition(position: string) {
    if (positions.includes(position))
      void setValue(positions.filter((other) => other !== position));
    else if (!isFull) void setValue([...positions, position]);
  }

  return (
    <FieldFrame
      label={label}
      // The server reports an invalid item under its index, which Formik stores in an array.
      error={[error].flat().find(Boolean)}
      hint={getHint()}
    >
      <ChipRow>
        {choices.map((position) => (
          <Chip
            key={position}
            label={position}
            icon={positions.includes(position) ? 'checkmark' : undefined}
            isSelected={positions.includes(position)}
            onPress={isReadOnly ? undefined : () => togglePosition(position)}
          />
        ))}
        {!isReadOnly && !isFull && (
          <Chip icon="add" label="Other" onPress={() => setIsAddingCustom(true)} />
        )}
      </ChipRow>
      <FormSheet
        isOpen={isAddingCustom}
        onClose={() => setIsAddingCustom(false)}
        title="Add your own"
        form={customForm}
        submitLabel="Add"
      >
        <FormTextField name="position" label={label} maxLength={getMaxLength(positionSchema)} />
      </FormSheet>
    </FieldFrame>
  );
}
