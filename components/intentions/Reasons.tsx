import Sparkles from 'lucide-react-native/icons/sparkles';
import { useWindowDimensions, View } from 'react-native';
import { reasonsFor } from '@/components/intentions/wording';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { layout, radius, space, themes } from '@/constants/theme';
import type { Card } from '@/domain/member/card';
import { makeStyles } from '@/hooks/ui/makeStyles';

const BESIDE_THE_LINE = 86;
const LETTER_WIDTH = 6.8;

const joined = (reasons: string[]) => reasons.join(' · ');

/** The first reason, and as many more as keep it to about one line. */
function oneLine(reasons: string[], windowWidth: number) {
  const letters = (Math.min(windowWidth, layout.phoneWidth) - BESIDE_THE_LINE) / LETTER_WIDTH;
  return reasons.filter((_, at) => at === 0 || joined(reasons.slice(0, at + 1)).length <= letters);
}

/** Why two people might suit. Nothing is drawn for two who share nothing. */
export function Reasons({ card: { shared }, onPhoto }: { card: Card; onPhoto?: boolean }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const reasons = shared ? reasonsFor(shared) : [];
  const [first, ...others] = reasons;
  if (!first) return null;
  return onPhoto ? (
    <View style={styles.line}>
      <Icon icon={Sparkles} size={16} color={themes.plum.colors.gold} />
      <Text
        variant="captionStrong"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={[styles.words, styles.gilded]}
      >
        {joined(oneLine(reasons, width))}
      </Text>
    </View>
  ) : (
    <View style={[styles.line, styles.panel]}>
      <Icon icon={Sparkles} size={20} tone="gold" />
      <View style={styles.words}>
        <Text variant="heading" style={styles.lead}>
          {first}
        </Text>
        {others.length > 0 && (
          <Text variant="captionStrong" tone="gold">
            {joined(others)}
          </Text>
        )}
      </View>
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
  words: { flex: 1, gap: 2 },
  lead: { fontSize: 17, lineHeight: 22 },
  gilded: { color: themes.plum.colors.gold },
}));
