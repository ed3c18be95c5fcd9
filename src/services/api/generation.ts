import type {
  CardSelection,
  GenerationQuota,
  JobResponse,
  operations,
  QuestionList,
} from '@core/api/generated';

import { fetchBody } from './client';

const UPLOAD_TIMEOUT_MS = 180_000;

export type GenerationFields = Omit<
  operations['create_job']['requestBody']['content']['multipart/form-data'],
  'files'
>;

export function fetchQuota(): Promise<GenerationQuota> {
  return fetchBody({ url: '/generation-jobs/quota' });
}

export function postJob(
  fields: GenerationFields,
  fileParts: Blob[],
  onProgress: (fraction: number) => void,
): Promise<JobResponse> {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    for (const item of [value].flat()) data.append(name, String(item));
  }
  for (const part of fileParts) data.append('files', part);
  return fetchBody({
    method: 'POST',
    url: '/generation-jobs',
    data,
    // Without it, axios sends React Native's FormData as application/x-www-form-urlencoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress(event.progress ?? 0),
  });
}

export function fetchJob(jobId: string): Promise<JobResponse> {
  return fetchBody({ url: `/generation-jobs/${jobId}` });
}

export function postCards(jobId: string, data: CardSelection): Promise<QuestionList> {
  return fetchBody({ method: 'POST', url: `/generation-jobs/${jobId}/questions`, data });
}
