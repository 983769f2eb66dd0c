import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import type { Role } from '@/domain/member/user';
import type { Queue } from '@/domain/staff/queues';
import type { text } from '@/i18n/en/console';

export interface Section {
  /** Its route under /console. */
  name: keyof typeof text.sections;
  icon: LucideIcon;
  access: Role;
  /** The queue whose length the menu shows. */
  queue?: Queue;
}

/** In the menu's order. Staff land on the first that their role opens. */
export const SECTIONS: Section[] = [
  { name: 'applications', icon: Inbox, access: 'reviewer', queue: 'applications' },
  { name: 'changes', icon: Images, access: 'reviewer', queue: 'profileChanges' },
  { name: 'selfies', icon: BadgeCheck, access: 'reviewer', queue: 'selfies' },
  { name: 'reports', icon: Flag, access: 'moderator', queue: 'reports' },
  { name: 'members', icon: Users, access: 'moderator' },
  { name: 'lounge', icon: Crown, access: 'moderator' },
  { name: 'ads', icon: Megaphone, access: 'reviewer' },
  { name: 'overview', icon: ChartColumn, access: 'reviewer' },
  { name: 'audit', icon: ScrollText, access: 'reviewer' },
];
