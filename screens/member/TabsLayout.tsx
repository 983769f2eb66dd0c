import { Tabs } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user-round';
import { TabBar } from '@/components/ui/TabBar';
import { useMatchesBadge } from '@/hooks/matches/useMatchesBadge';
import { t } from '@/i18n';

function tab(title: string, Glyph: LucideIcon, tabBarBadge?: number) {
  return {
    title,
    tabBarBadge,
    tabBarIcon: ({ color, size }: { color: string; size: number }) => (
      <Glyph color={color} size={size} />
    ),
  };
}

export function TabsLayout() {
  const waiting = useMatchesBadge();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} plumRoutes={['lounge']} />}
    >
      <Tabs.Screen name="discover" options={tab(t('common.tabs.discover'), Compass)} />
      <Tabs.Screen name="likes" options={tab(t('common.tabs.likes'), Heart)} />
      <Tabs.Screen name="matches" options={tab(t('common.tabs.matches'), MessageCircle, waiting)} />
      <Tabs.Screen name="lounge" options={tab(t('common.tabs.lounge'), Crown)} />
      <Tabs.Screen name="profile" options={tab(t('common.tabs.profile'), User)} />
    </Tabs>
  );
}
