import type { ComponentProps } from 'react';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

type FormLoaderProps<Data> = Omit<ComponentProps<typeof QueryState<Data>>, 'skeleton'>;

const SKELETON = (
  <>
    <Skeleton width="70%" height={34} />
    <Skeleton width="90%" />
    <Skeleton height={160} />
  </>
);

/** Stands in for a form's whole screen until its answers have loaded. */
export function FormLoader<Data>({ query, children }: FormLoaderProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<Header />}>
      <QueryState query={query} skeleton={SKELETON}>
        {children}
      </QueryState>
    </Screen>
  );
}
