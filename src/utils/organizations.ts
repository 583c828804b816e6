import type { OrganizationType } from '@/api/generated';

export const organizationTypeLabels: Record<OrganizationType, string> = {
  college: 'College or university',
  school: 'School',
  district: 'School district',
  club: 'Club or studio',
  company: 'Company',
};
