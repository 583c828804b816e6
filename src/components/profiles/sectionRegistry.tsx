import { isFuture } from 'date-fns';
import type { ComponentType } from 'react';

import type { ProfileDetail, SectionName } from '@/api/generated';
import type { IconName } from '@/components/ui';
import type { ColorName } from '@/theme';
import { formatCount, formatGpa } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

import { AcademicsEditor } from './editors/AcademicsEditor';
import { BasicsEditor } from './editors/BasicsEditor';
import { BioEditor } from './editors/BioEditor';
import type { EditorProps } from './editors/types';
import { awardList } from './lists/awardList';
import { creditList } from './lists/creditList';
import { eventList } from './lists/eventList';
import { ListEditor } from './lists/ListEditor';
import { statList } from './lists/statList';

/** Media has a screen of its own. */
export type EditableSectionName = Exclude<SectionName, 'media'>;

interface SectionDefinition {
  title: string;
  icon: IconName;
  color: ColorName;
  /** One line about the saved content; empty when there is none. */
  getSummary: (profile: ProfileDetail) => string;
  /** Shown in place of an empty summary. */
  placeholder: string;
}

type SectionRegistry = Record<SectionName, SectionDefinition> &
  Record<EditableSectionName, { Editor: ComponentType<EditorProps> }>;

function summarizeCount(count: number, noun: string): string {
  return count > 0 ? formatCount(count, noun) : '';
}

export const SECTIONS: SectionRegistry = {
  basics: {
    title: 'Basics',
    icon: 'person',
    color: 'accentText',
    getSummary: ({ sections, location }) =>
      joinDetails(sections.basics.positionOrFocus.join(', '), location),
    placeholder: 'Name, class, school and city',
    Editor: BasicsEditor,
  },
  academics: {
    title: 'Academics',
    icon: 'school',
    color: 'info',
    getSummary: ({ sections: { academics } }) =>
      joinDetails(
        academics.gpa === null ? '' : `${formatGpa(academics.gpa)} GPA`,
        summarizeCount(academics.testScores.length, 'test score'),
      ),
    placeholder: 'GPA and test scores',
    Editor: AcademicsEditor,
  },
  stats: {
    title: 'Stats',
    icon: 'stats-chart',
    color: 'success',
    getSummary: ({ sections }) => summarizeCount(sections.stats.items.length, 'stat'),
    placeholder: 'The numbers coaches read first',
    Editor: (props) => <ListEditor {...props} list={statList} />,
  },
  credits: {
    title: 'Credits',
    icon: 'ticket',
    color: 'success',
    getSummary: ({ sections }) => summarizeCount(sections.credits.items.length, 'credit'),
    placeholder: 'Roles, shows and projects',
    Editor: (props) => <ListEditor {...props} list={creditList} />,
  },
  media: {
    title: 'Media',
    icon: 'play',
    color: 'danger',
    getSummary: ({ readyMediaCount, sections }) =>
      joinDetails(
        summarizeCount(readyMediaCount, 'item'),
        summarizeCount(sections.media.items.length, 'link'),
      ),
    placeholder: 'Video, audio, images and PDFs',
  },
  awards: {
    title: 'Awards',
    icon: 'trophy',
    color: 'warning',
    getSummary: ({ sections }) => summarizeCount(sections.awards.items.length, 'award'),
    placeholder: 'Honors big and small',
    Editor: (props) => <ListEditor {...props} list={awardList} />,
  },
  schedule: {
    title: 'Schedule',
    icon: 'calendar',
    color: 'info',
    getSummary: ({ sections }) =>
      summarizeCount(
        sections.schedule.items.filter(({ startsAt }) => isFuture(startsAt)).length,
        'upcoming event',
      ),
    placeholder: 'When to see you in person',
    Editor: (props) => <ListEditor {...props} list={eventList} />,
  },
  bio: {
    title: 'Bio',
    icon: 'chatbox-ellipses',
    color: 'accentText',
    getSummary: ({ sections }) =>
      summarizeCount(sections.bio.bio.split(/\s+/).filter(Boolean).length, 'word'),
    placeholder: 'Your story, in your words',
    Editor: BioEditor,
  },
};
