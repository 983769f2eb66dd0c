import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { OPTIONAL_PUSH_KINDS } from '@/domain/push';
import { usePreferences } from '@/hooks/notifications/usePreferences';
import { t } from '@/i18n';

const ICONS = { match: Heart, message: MessageCircle, request: Star, lounge: Crown };

export function NotificationChoices() {
  const { query, preferences, save } = usePreferences();
  return (
    <QueryState query={query} skeleton={<SkeletonRows count={5} />}>
      {() => (
        <>
          <SectionLabel title={t('settings.notifications.tellMe')} />
          <ListGroup>
            {OPTIONAL_PUSH_KINDS.map((kind) => (
              <SwitchRow
                key={kind}
                icon={ICONS[kind]}
                title={t(`settings.notifications.${kind}`)}
                value={preferences[kind]}
                onChange={(on) => save({ [kind]: on })}
              />
            ))}
          </ListGroup>
          <SectionLabel title={t('settings.privacy')} />
          <ListGroup>
            <SwitchRow
              icon={Eye}
              title={t('settings.notifications.previews')}
              subtitle={t('settings.notifications.previewsHint')}
              value={preferences.previews}
              onChange={(previews) => save({ previews })}
            />
          </ListGroup>
        </>
      )}
    </QueryState>
  );
}
