import type { Me } from '@/api/generated';

export type AccessLevel = 'signedOut' | 'onboarding' | 'suspended' | 'trader' | 'moderator';

export function getAccessLevel(user: Me): AccessLevel {
  if (user.status === 'suspended') {
    return 'suspended';
  }
  return user.isOnboarded ? user.role : 'onboarding';
}
