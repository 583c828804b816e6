import { isAxiosError } from 'axios';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import type {
  ErrorResponse,
  ImportRow,
  ImportRowError,
  RowErrorCode,
  RowField,
} from '@/api/generated';
import { zImportRowError, zRowField } from '@/api/generated/zod.gen';
import { getFirstName } from '@/utils/text';

export type RowIdentity = Pick<ImportRow, 'name'> & Partial<Pick<ImportRow, 'duplicateRowNumber'>>;

const FIELD_NOUNS: Record<RowField, string> = {
  name: 'name',
  email: 'email',
  parentEmail: 'parent email',
  gradYear: 'grad year',
  birthDate: 'birth date',
  track: 'track',
  discipline: 'sport or art',
  team: 'team name',
};

const EXPECTED_VALUES: Partial<Record<RowField, string>> = {
  email: 'an email address',
  parentEmail: 'an email address',
  gradYear: 'a year or a grade',
  birthDate: 'a real date',
  track: 'Athlete or Creative',
  discipline: 'a sport or art that we know',
};

const ROW_ERROR_MESSAGES: Record<
  RowErrorCode,
  (error: ImportRowError, row: RowIdentity) => string
> = {
  required: ({ field }) =>
    field === 'email'
      ? 'A student or parent email is needed.'
      : `The ${FIELD_NOUNS[field]} is missing.`,
  invalid: ({ field, value }) =>
    `${quoteValue(value)} is not ${EXPECTED_VALUES[field] ?? 'valid'}.`,
  too_long: ({ field }) => `The ${FIELD_NOUNS[field]} is too long.`,
  out_of_range: ({ field, value }) =>
    field === 'gradYear'
      ? `${quoteValue(value)} is not a grad year from now to six years out.`
      : `${quoteValue(value)} is not a student’s birth date.`,
  track_mismatch: ({ value }) => `The track “${value}” doesn’t fit this sport or art.`,
  required_under_13: (_, { name }) =>
    `${getFirstName(name) || 'This student'} is under 13, so a parent email is needed.`,
  required_without_parent: () => 'Add a birth date or a parent email, so we know who to invite.',
  duplicate: ({ field }, { duplicateRowNumber }) =>
    `Same ${field === 'email' ? 'email' : 'name and parent email'} as row ${duplicateRowNumber}.`,
  already_invited: () => 'Already invited or on your roster.',
};

function quoteValue(value: string): string {
  return value ? `“${value}”` : 'This';
}

function getServerFields(error: unknown): Record<string, string> {
  return (isAxiosError<ErrorResponse>(error) ? error.response?.data.fields : null) ?? {};
}

export function describeRowError(error: ImportRowError, row: RowIdentity): string {
  return ROW_ERROR_MESSAGES[error.code](error, row);
}

export function describeRowErrors(row: ImportRow): string {
  return row.errors.map((error) => describeRowError(error, row)).join(' ');
}

/** Returns the row errors that a refused resend reports in its `fields`. */
export function getRowErrors(error: unknown): ImportRowError[] {
  return Object.entries(getServerFields(error)).flatMap(
    ([field, code]) => zImportRowError.safeParse({ field, code, value: '' }).data ?? [],
  );
}

export function getMissingColumns(error: unknown): RowField[] {
  if (getErrorCode(error) !== 'roster_columns_missing') return [];
  return zRowField.options.filter((field) => field in getServerFields(error));
}

/** True when every missing column is one that a default can replace. */
export function canUseDefaults(missingColumns: RowField[]): boolean {
  return (
    missingColumns.length > 0 &&
    missingColumns.every((field) => field === 'gradYear' || field === 'discipline')
  );
}

export function describeFileError(error: unknown): string {
  const missingColumns = getMissingColumns(error);
  if (missingColumns.length > 0) {
    const nouns = missingColumns.map((field) => FIELD_NOUNS[field]).join(' and no ');
    const fix = canUseDefaults(missingColumns)
      ? 'Choose what applies to everyone, or add it to your file.'
      : 'Check the header row, or start from our template.';
    return `Your file has no ${nouns} column. ${fix}`;
  }
  const { rowNumber } = getServerFields(error);
  return rowNumber ? `Check row ${rowNumber}. ${getErrorMessage(error)}` : getErrorMessage(error);
}
