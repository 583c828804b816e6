import type { ErrorMessages } from './types';

export const profilesMessages = {
  birth_date_out_of_range: 'Check the year of this birth date.',
  consent_required: 'Please read and agree to the consent first.',
  contains_contact_details: 'To stay safe, leave out email addresses and phone numbers.',
  discipline_track_mismatch: 'Choose one from the list.',
  gpa_above_scale: 'A GPA can’t be higher than its scale.',
  grad_year_out_of_range: 'Choose this year or one of the next six.',
  grad_year_required: 'Choose the year of high school graduation.',
  stale_section:
    'Someone else just changed this section. Your edits are still here. Save again to keep them.',
  too_many_featured_stats: 'Three stats are featured already. Turn one of them off first.',
} satisfies ErrorMessages;
