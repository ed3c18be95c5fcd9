import { getErrorMessage, isRetryable } from '@core/api/errors';
import type { Card, GenerationQuota } from '@core/api/generated';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAuthorData } from '@/context/AuthorDataContext';
import { useDevice } from '@/context/ServicesContext';
import * as generationApi from '@/services/api/generation';
import { cacheQuestions } from '@/services/offline/bank';
import type { Documents } from '@/services/offline/schema';
import type { GenerationInput } from '@/utils/generationForm';

import { type Loadable, useDocument } from './useDocument';

const JOB_POLL_INTERVAL_MS = 1000;
const QUOTA_QUERY_KEY = ['generation', 'quota'];
const UPLOAD_QUERY_KEY = ['generation', 'upload'];

export type StoredJob = Documents['generationJob'];
export type Upload =
  { status: 'idle' } | { status: 'sending'; fraction: number } | { status: 'failed'; error: unknown };

export function useGenerationQuota(): GenerationQuota | undefined {
  return useQuery({ queryKey: QUOTA_QUERY_KEY, queryFn: generationApi.fetchQuota }).data;
}

function isJobUnfinished(job: StoredJob): boolean {
  return job.status === 'pending' || job.status === 'running';
}

/** Returns the author's latest job, and polls it until it ends. */
export function useGenerationJob(): Loadable<StoredJob> {
  const { cache } = useAuthorData();
  const job = useDocument('generationJob');

  async function refreshJob(unfinishedJob: StoredJob): Promise<null> {
    const latestJob = await generationApi.fetchJob(unfinishedJob.id).catch((pollError): StoredJob => {
      if (isRetryable(pollError)) throw pollError;
      return { ...unfinishedJob, status: 'failed', error: getErrorMessage(pollError) };
    });
    await cache.setDocument('generationJob', latestJob);
    return null;
  }

  const { error, refetch } = useQuery({
    queryKey: ['generation', 'job', job?.id],
    queryFn: job && isJobUnfinished(job) ? () => refreshJob(job) : skipToken,
    // With data present, a query keeps its error until a request succeeds.
    initialData: null,
    refetchInterval: JOB_POLL_INTERVAL_MS,
  });
  return { data: job, error, refetch };
}

/** Returns the state of the upload. It is kept in the query cache, so that it outlives the screen. */
export function useUpload(): Upload {
  return (
    useQuery<Upload>({ queryKey: UPLOAD_QUERY_KEY, queryFn: skipToken, gcTime: Infinity }).data ?? {
      status: 'idle',
    }
  );
}

interface GenerationMutations {
  startJob(input: GenerationInput): Promise<void>;
  updateJob(job: StoredJob): Promise<void>;
  /** Forgets the job and any failed upload, which returns the screen to the form. */
  clearJob(): Promise<void>;
  saveCards(jobId: string, cards: Card[]): Promise<void>;
}

export function useGenerationMutations(): GenerationMutations {
  const device = useDevice();
  const { cache } = useAuthorData();
  const queryClient = useQueryClient();

  function setUpload(upload: Upload): void {
    queryClient.setQueryData(UPLOAD_QUERY_KEY, upload);
  }

  return {
    async startJob({ fields, files }) {
      setUpload({ status: 'sending', fraction: 0 });
      try {
        await cache.deleteDocument('generationJob');
        const fileParts = await Promise.all(files.map(device.createFormPart));
        const job = await generationApi.postJob(fields, fileParts, (fraction) =>
          setUpload({ status: 'sending', fraction }),
        );
        await cache.setDocument('generationJob', job);
        setUpload({ status: 'idle' });
      } catch (error) {
        setUpload({ status: 'failed', error });
      }
      void queryClient.invalidateQueries({ queryKey: QUOTA_QUERY_KEY });
    },
    updateJob: (job) => cache.setDocument('generationJob', job),
    async clearJob() {
      setUpload({ status: 'idle' });
      await cache.deleteDocument('generationJob');
    },
    async saveCards(jobId, cards) {
      await cacheQuestions(cache, (await generationApi.postCards(jobId, { cards })).items);
    },
  };
}
