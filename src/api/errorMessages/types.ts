import type { ErrorCode } from '../generated';

export type ErrorMessages = Partial<Record<ErrorCode, string>>;
