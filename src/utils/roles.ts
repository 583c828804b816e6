import type { Role } from '@/api/generated';

/** Admins are created from the server's command line only. */
export type SignUpRole = Exclude<Role, 'admin'>;

export const roleLabels: Record<Role, string> = {
  student: 'Student',
  parent: 'Parent or guardian',
  recruiter: 'Recruiter',
  leader: 'Program leader',
  admin: 'Admin',
};

export function isFamilyRole(role: Role | null): boolean {
  return role === 'student' || role === 'parent';
}
