import type { ReportDetail, ReportResolution, ReportTargetType } from '@/api/generated';
import type { IconName } from '@/components/ui';
import type { ColorName, Tone } from '@/theme';

interface ReportTarget {
  label: string;
  icon: IconName;
  color: ColorName;
  /** The reasons that a reporter chooses from, besides "Something else". */
  reasons: string[];
}

const TEXT_REASONS = [
  'It’s inappropriate or unsafe',
  'It’s bullying or harassment',
  'It asks for money or personal details',
];

export const REPORT_TARGETS: Record<ReportTargetType, ReportTarget> = {
  profile: {
    label: 'Profile',
    icon: 'person-circle',
    color: 'accentText',
    reasons: ['It has inappropriate content', 'It’s fake or misleading', 'The age looks wrong'],
  },
  request: { label: 'Contact request', icon: 'mail', color: 'info', reasons: TEXT_REASONS },
  message: { label: 'Message', icon: 'chatbubble', color: 'info', reasons: TEXT_REASONS },
  comment: { label: 'Comment', icon: 'chatbox-ellipses', color: 'success', reasons: TEXT_REASONS },
  recruiter: {
    label: 'Recruiter',
    icon: 'briefcase',
    color: 'warning',
    reasons: [
      'They made me feel unsafe',
      'They aren’t who they say they are',
      'They asked for money or personal details',
    ],
  },
  parent_link: {
    label: 'Parent link',
    icon: 'people',
    color: 'danger',
    reasons: ['They aren’t a parent or guardian', 'They should no longer have access'],
  },
};

export const RESOLUTION_TAGS: Record<ReportResolution, { label: string; tone: Tone }> = {
  dismissed: { label: 'Dismissed', tone: 'neutral' },
  content_removed: { label: 'Removed', tone: 'warning' },
  suspended: { label: 'Suspended', tone: 'danger' },
};

interface ResolutionText {
  label: string;
  icon: IconName;
  consequence: string;
  successMessage: string;
}

function describeRemoval(report: ReportDetail): Pick<ResolutionText, 'label' | 'consequence'> {
  switch (report.targetType) {
    case 'profile':
      return {
        label: 'Remove content',
        consequence: 'Clears the bio and film links, and makes the profile private.',
      };
    case 'parent_link':
      return {
        label: 'Remove link',
        consequence: `${report.subjectName} loses access to this student.`,
      };
    default:
      return { label: 'Remove content', consequence: 'Deletes the text for everyone who saw it.' };
  }
}

export function describeResolution(
  report: ReportDetail,
  resolution: ReportResolution,
): ResolutionText {
  switch (resolution) {
    case 'dismissed':
      return {
        label: 'Dismiss report',
        icon: 'checkmark-done',
        consequence: 'Nothing changes for anyone.',
        successMessage: 'Report dismissed',
      };
    case 'content_removed':
      return {
        ...describeRemoval(report),
        icon: 'trash',
        successMessage: 'Removed, and the report is closed',
      };
    case 'suspended':
      return {
        label: 'Suspend account',
        icon: 'ban',
        consequence: `${report.subjectName} is signed out and hidden until an admin reinstates them.`,
        successMessage: `${report.subjectName} is suspended`,
      };
  }
}
