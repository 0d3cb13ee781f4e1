import { LaunchLayout } from '@/components/onboarding/LaunchLayout';
import { ErrorState } from '@/components/ui/ErrorState';

interface LaunchScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown outside the navigator while the account loads, and if that fails. */
export function LaunchScreen({ error, onRetry }: LaunchScreenProps) {
  return (
    <LaunchLayout>
      {error !== undefined && <ErrorState error={error} onRetry={onRetry} />}
    </LaunchLayout>
  );
}
