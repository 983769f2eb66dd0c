import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { reasonsFor } from '@/components/intentions/wording';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space, themes } from '@/constants/theme';
import type { Card } from '@/domain/member/card';
import { makeStyles } from '@/hooks/ui/makeStyles';

const REASONS_ON_A_PHOTO = 3;

/** Why two people might suit. Nothing is drawn for two who share nothing. */
export function Reasons({ card: { shared }, onPhoto }: { card: Card; onPhoto?: boolean }) {
  const styles = useStyles();
  const reasons = shared && reasonsFor(shared, onPhoto ? REASONS_ON_A_PHOTO : undefined);
  if (!reasons) return null;
  return onPhoto ? (
    <View style={styles.line}>
      <Icon icon={Sparkles} size={16} color={themes.plum.colors.gold} />
      <Text
        variant="captionStrong"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={[styles.words, styles.gilded]}
      >
        {reasons}
      </Text>
    </View>
  ) : (
    <View style={[styles.line, styles.panel]}>
      <Icon icon={Sparkles} size={20} tone="gold" />
      <Text variant="bodyStrong" tone="gold" style={styles.words}>
        {reasons}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  panel: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.goldTint,
  },
  words: { flex: 1 },
  gilded: { color: themes.plum.colors.gold },
}));
