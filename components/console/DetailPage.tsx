import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ConsolePage, type ConsolePageProps } from '@/components/console/ConsolePage';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/console/useIsWide';

interface DetailPageProps extends Omit<ConsolePageProps, 'back'> {
  badge?: ReactNode;
}

/** The detail half of a `ListDetail`. A phone's header has room only for the title and the way back. */
export function DetailPage({ subtitle, badge, actions, children, ...page }: DetailPageProps) {
  const list = usePathname();
  if (useIsWide()) {
    return (
      <ConsolePage
        scroll
        subtitle={subtitle}
        actions={
          <>
            {badge}
            {actions}
          </>
        }
        {...page}
      >
        {children}
      </ConsolePage>
    );
  }
  return (
    <ConsolePage scroll back={list} actions={actions} {...page}>
      {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
      {badge}
      {children}
    </ConsolePage>
  );
}
