import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/services';
import { isJobActive, listJobsOfKind } from '@/lib/features/export/job-rows';
import type { ExportJobRecord, ExportKind, ExportRequest } from '@/lib/features/export/types';

import { useDatabaseQuery } from './use-database-query';

export interface ExportFlow {
  /** The job that this screen started or found active. It takes the form's place. */
  currentJob: ExportJobRecord | null;
  /** A job that ended before this screen opened. */
  previousJob: ExportJobRecord | null;
  isStarting: boolean;
  /** Why the last start, retry, discard or share was refused. */
  actionError: unknown;
  isSharingUnavailable: boolean;
  start(request: ExportRequest): void;
  retry(jobId: string): void;
  discard(jobId: string): void;
  share(jobId: string): void;
}

interface ExportFlowOptions {
  kind: ExportKind;
  /** Without it, the jobs of all sources count. */
  bookId?: string;
  /** Replaces the share sheet when the job ends after the screen has closed. Its identity must be stable. */
  onEndAfterClose(job: ExportJobRecord): void;
}

/** Follows a screen's export job, and opens the share sheet when it is done. */
export function useExportFlow({ kind, bookId, onEndAfterClose }: ExportFlowOptions): ExportFlow {
  const { exporter } = useServices();
  const [followedJobId, setFollowedJobId] = useState<string | null>(null);
  // A retry keeps the job's id, but has to be awaited anew.
  const [retryCount, setRetryCount] = useState(0);
  const { data: jobs } = useDatabaseQuery({
    key: ['exportJobs', kind],
    tables: ['export_jobs'],
    read: (queries) => listJobsOfKind(queries, kind),
  });
  const latestJob = jobs?.find((job) => !bookId || job.bookId === bookId) ?? null;
  const isFollowed = latestJob !== null && latestJob.id === followedJobId;
  if (latestJob && isJobActive(latestJob) && !followedJobId) setFollowedJobId(latestJob.id);

  const sharing = useMutation({ mutationFn: exporter.shareJob });
  const action = useMutation({ mutationFn: (run: () => Promise<void>) => run() });
  const { mutate: share } = sharing;

  useEffect(() => {
    if (!followedJobId) return;
    let isOpen = true;
    void exporter.waitForJob(followedJobId).then((job) => {
      if (job && !isOpen) onEndAfterClose(job);
      else if (job?.state === 'done') share(job.id);
    });
    return () => {
      isOpen = false;
    };
  }, [exporter, followedJobId, retryCount, onEndAfterClose, share]);

  return {
    currentJob: isFollowed ? latestJob : null,
    previousJob: isFollowed || action.isPending ? null : latestJob,
    isStarting: action.isPending,
    actionError: action.error ?? sharing.error,
    isSharingUnavailable: sharing.data === false,
    start: (request) => action.mutate(async () => setFollowedJobId(await exporter.startJob(request))),
    retry: (jobId) =>
      action.mutate(async () => {
        await exporter.retryJob(jobId);
        setFollowedJobId(jobId);
        setRetryCount((count) => count + 1);
      }),
    discard: (jobId) => action.mutate(() => exporter.discardJob(jobId)),
    share: (jobId) => !sharing.isPending && share(jobId),
  };
}
