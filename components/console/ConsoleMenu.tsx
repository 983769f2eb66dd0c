import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { MenuEntry } from '@/components/console/MenuEntry';
import { space } from '@/constants/theme';
import { useSections } from '@/hooks/console/useSections';
import { useSignOut } from '@/hooks/notifications/useSignOut';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function ConsoleMenu() {
  const { sections, current } = useSections();
  const { status } = useMe().user;
  const signOut = useSignOut();
  return (
    <View role="navigation" aria-label={t('console.menu')} style={styles.menu}>
      {sections.map(({ name, icon, queue }) => (
        <MenuEntry
          key={name}
          label={t(`console.sections.${name}`)}
          icon={icon}
          queue={queue}
          current={name === current}
          onPress={() => router.navigate(`/console/${name}`)}
        />
      ))}
      <View style={styles.gap} />
      {status !== 'draft' && (
        <MenuEntry label={t('console.leave')} icon={Heart} onPress={() => router.replace('/')} />
      )}
      <MenuEntry
        label={t('console.settings')}
        icon={Settings}
        onPress={() => router.push('/settings')}
      />
      <MenuEntry label={t('notifications.signOut.confirm')} icon={LogOut} onPress={signOut} />
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 1, gap: 2 },
  gap: { flexGrow: 1, minHeight: space.lg },
});
