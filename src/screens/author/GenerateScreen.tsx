import { ApiError, getErrorMessage } from '@core/api/errors';

import { CardReview } from '@/components/author/generation/CardReview';
import { GenerationForm } from '@/components/author/generation/GenerationForm';
import {
  GenerationFailure,
  GenerationProgress,
  UploadProgress,
} from '@/components/author/generation/GenerationProgress';
import { OfflineBanner } from '@/components/author/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useAction } from '@/hooks/useAction';
import { useAddToBuilder } from '@/hooks/useAddToBuilder';
import {
  useGenerationJob,
  useGenerationMutations,
  useGenerationQuota,
  useUpload,
} from '@/hooks/useGeneration';
import { useGenerationForm } from '@/hooks/useGenerationForm';
import type { ScreenProps } from '@/navigation/routes';

export function GenerateScreen({ navigation, route }: ScreenProps<'Generate'>) {
  const addToBuilder = useAddToBuilder(route.params.builderRouteKey);
  const generationForm = useGenerationForm();
  const quota = useGenerationQuota();
  const upload = useUpload();
  const jobQuery = useGenerationJob();
  const { startJob, clearJob } = useGenerationMutations();
  const generation = useAction<[]>(generationForm.form.handleSubmit(startJob));
  const job = jobQuery.data;

  function finishReview(questionIds: string[]): void {
    addToBuilder(questionIds);
    navigation.goBack();
  }

  function renderStep() {
    if (upload.status === 'sending') return <UploadProgress fraction={upload.fraction} />;
    const uploadError = upload.status === 'failed' ? upload.error : null;
    // A refusal is about the form's content, so it is shown in the form.
    const refusalMessage = uploadError instanceof ApiError ? uploadError.message : null;
    const failureMessage = uploadError && !refusalMessage ? getErrorMessage(uploadError) : job?.error;
    if (failureMessage)
      return <GenerationFailure message={failureMessage} onRetry={generation.run} onEdit={clearJob} />;
    if (job) return <GenerationProgress count={job.count} />;
    return (
      <GenerationForm
        generationForm={generationForm}
        quota={quota}
        refusalMessage={refusalMessage}
        onSourceChange={clearJob}
        onGenerate={generation.run}
      />
    );
  }

  if (job?.status === 'done') {
    return (
      <Screen>
        <CardReview job={job} onSaved={finishReview} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title="Generate with AI"
        subtitle={quota && `${quota.remainingCount} of ${quota.limit} left today`}
        leaveButton="close"
      />
      <OfflineBanner restriction="AI needs a connection." query={jobQuery} />
      {renderStep()}
    </Screen>
  );
}
