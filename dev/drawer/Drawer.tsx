import type { ComponentType } from 'react';

import { Sheet } from '@/components/ui/Sheet';

import type { SectionProps } from './Section';
import { Inbox } from './sections/Inbox';
import { Logins } from './sections/Logins';
import { Shortcuts } from './sections/Shortcuts';
import { Store } from './sections/Store';
import { TestPushes } from './sections/TestPushes';

/** A section that has nothing to offer the signed-in person draws nothing. */
const SECTIONS: ComponentType<SectionProps>[] = [Inbox, Shortcuts, Store, Logins, TestPushes];

export function Drawer({ close }: SectionProps) {
  return (
    <Sheet visible tall title="Dev tools" onClose={close}>
      {SECTIONS.map((Part, index) => (
        <Part key={index} close={close} />
      ))}
    </Sheet>
  );
}
