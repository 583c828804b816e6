import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Role, SetupStep } from '@/api/generated';

export interface RouteDefinition<Params> {
  component: ComponentType<{ route: { params: Params } }>;
  /** The roles whose root stack holds this route. */
  roles: readonly Role[];
  /** The setup steps during which the route is available too. Before a role is chosen, `roles` is ignored. */
  setupSteps?: readonly SetupStep[];
  /** The path after `marquee://` that opens the route, such as `invitations/:token`. */
  linkPath?: string;
  options?: NativeStackNavigationOptions;
}

export type FeatureRoutes<ParamList> = {
  [Name in keyof ParamList]: RouteDefinition<ParamList[Name]>;
};

export const FAMILY_ROLES = ['student', 'parent'] as const;
export const ALL_ROLES = [...FAMILY_ROLES, 'recruiter', 'leader', 'admin'] as const;
