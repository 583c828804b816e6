import type { ErrorMessages } from './types';

export const programsMessages = {
  already_leads_program:
    'You already lead a program with students. Ask for an invitation to a different email.',
  already_on_roster: 'This student is already on that program’s roster.',
  program_code_invalid:
    'That invitation has expired or was already used. Check the code, or ask your program for a new one.',
  roster_already_invited: 'You’ve already invited this student.',
  roster_columns_missing: 'Your file is missing a column that we need.',
  roster_file_empty: 'This file has no students. Add one on each row below the header.',
  roster_file_is_workbook:
    'This is an Excel or Numbers workbook. Open it, choose Save As or Export, and pick CSV.',
  roster_file_malformed:
    'A cell opens a quotation mark that never closes. Remove it and try again.',
  roster_file_not_text: 'This isn’t a CSV file. Export your roster as “CSV UTF-8” and try again.',
  roster_file_too_large: 'This file is over 10 MB. Delete the columns you don’t need, or split it.',
  roster_invitation_limit: 'A program can send 10,000 invites a day. Send the rest tomorrow.',
  roster_too_many_rows:
    'This file has more than 2,000 students. Split it into smaller files and import each one.',
} satisfies ErrorMessages;
