import { formatCount } from '@core/formatting';

import { Button } from '@/components/common/Button';
import { EmptyState, IllustratedMessage } from '@/components/common/EmptyState';
import { ProgressBar } from '@/components/common/ProgressBar';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Skeleton } from '@/components/common/Skeleton';

export function UploadProgress({ fraction }: { fraction: number }) {
  return (
    <ScrollContent>
      <EmptyState
        icon="cloud-upload-outline"
        tone="ai"
        title="Sending your source"
        message={`${Math.round(fraction * 100)}% sent`}
      >
        <ProgressBar label="Upload" fraction={fraction} color="ai" />
      </EmptyState>
    </ScrollContent>
  );
}

export function GenerationProgress({ count }: { count: number }) {
  return (
    <ScrollContent>
      <IllustratedMessage
        icon="sparkles"
        tone="ai"
        title={`Writing ${formatCount(count, 'question')}`}
        message="This takes up to a minute. You can leave and come back."
      />
      <Skeleton />
    </ScrollContent>
  );
}

export function GenerationFailure({
  message,
  onRetry,
  onEdit,
}: {
  message: string;
  onRetry(): void;
  onEdit(): void;
}) {
  return (
    <ScrollContent>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Generation failed"
        message={`${message} Your bank has not changed.`}
      >
        <Button label="Retry" icon="refresh" variant="ai" onPress={onRetry} />
        <Button label="Change the request" variant="outlined" onPress={onEdit} />
      </EmptyState>
    </ScrollContent>
  );
}
