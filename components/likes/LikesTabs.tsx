import { StyleSheet, View } from 'react-native';
import { Segmented } from '@/components/ui/Segmented';
import { space } from '@/constants/theme';
import type { LikesList } from '@/domain/likes/lists';
import { tallyLabel, useTally } from '@/hooks/likes/useLikes';
import { t } from '@/i18n';

interface LikesTabsProps {
  value: LikesList;
  onChange: (list: LikesList) => void;
}

export function LikesTabs(choice: LikesTabsProps) {
  const { data: tally } = useTally('likesYou');
  const title = t('likes.likesYou.title');
  const counted = tally?.count ? t('likes.tab', { title, shown: tallyLabel(tally) }) : title;
  return (
    <View style={styles.tabs}>
      <Segmented
        {...choice}
        options={[
          { value: 'likesYou', label: counted },
          { value: 'secondChance', label: t('likes.secondChance.title') },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg },
});
