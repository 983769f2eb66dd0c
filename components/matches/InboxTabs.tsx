import { StyleSheet, View } from 'react-native';
import { Segmented } from '@/components/ui/Segmented';
import { space } from '@/constants/theme';
import { useRequestCount } from '@/hooks/requests/useRequests';
import { t } from '@/i18n';

type Tab = 'messages' | 'requests';

export function InboxTabs({ tab, onChange }: { tab: Tab; onChange: (tab: Tab) => void }) {
  const count = useRequestCount();
  return (
    <View style={styles.tabs}>
      <Segmented
        options={[
          { value: 'messages', label: t('matches.tabs.messages') },
          { value: 'requests', label: t('matches.tabs.requests', { count }) },
        ]}
        value={tab}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
