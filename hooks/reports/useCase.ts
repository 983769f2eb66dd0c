import { useFreshPhotos } from '@/hooks/console/useFreshPhotos';
import { useCall } from '@/hooks/server/useCall';
import { useFeed } from '@/hooks/server/useFeed';
import type { ItemOf } from '@/hooks/server/usePages';
import type { ReplyOf } from '@/services/api';

export type CaseRow = ItemOf<'reports.queue'>;
export type CaseFile = ReplyOf<'reports.case'>;
export type OpenReport = CaseFile['reports'][number];

/** A member's open reports with their evidence, live. */
export function useCase(memberId: string) {
  useFeed('reports', 'reports.case');
  useFreshPhotos('reports.case');
  return useCall('reports.case', { memberId });
}
