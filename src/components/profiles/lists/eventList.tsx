import { isFuture } from 'date-fns';

import {
  updateScheduleSection,
  type ScheduleEventInput,
  type ScheduleEventResponse,
} from '@/api/generated';
import { zScheduleEventInput } from '@/api/generated/zod.gen';
import { FormDateField, FormTextField } from '@/components/ui';
import { eventSchema } from '@/services/profiles/itemSchemas';
import { getMaxLength } from '@/utils/textSchemas';

import { describeEvent } from '../view/describeEvent';
import type { ListDefinition } from './types';

function EventFields() {
  return (
    <>
      <FormTextField
        name="title"
        label="Event"
        maxLength={getMaxLength(zScheduleEventInput.shape.title)}
      />
      <FormDateField name="startsAt" label="Starts" mode="datetime" />
      <FormTextField
        name="location"
        label="Location"
        isOptional
        hint="Shown only to recruiters you’re talking with."
        maxLength={getMaxLength(zScheduleEventInput.shape.location)}
      />
    </>
  );
}

export const eventList: ListDefinition<ScheduleEventInput, ScheduleEventResponse> = {
  section: 'schedule',
  noun: 'event',
  empty: {
    icon: 'calendar',
    title: 'Nothing scheduled',
    message: 'Add the next time a recruiter could see you in person.',
  },
  getItems: ({ sections: { schedule } }) => [
    ...schedule.items.filter(({ startsAt }) => isFuture(startsAt)),
    ...schedule.items.filter(({ startsAt }) => !isFuture(startsAt)).reverse(),
  ],
  request: updateScheduleSection,
  schema: eventSchema,
  createValues: () => ({ title: '', startsAt: null, location: '' }),
  toValues: (event) => event,
  Fields: EventFields,
  describeItem: describeEvent,
  getGroupTitle: ({ startsAt }) => (isFuture(startsAt) ? 'Coming up' : 'Past'),
};
