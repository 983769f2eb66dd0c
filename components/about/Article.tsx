import settings from '@settings';
import { View } from 'react-native';
import { PAGE_ICONS, type AboutPage } from '@/components/about/AboutLinks';
import { Arch } from '@/components/ui/Arch';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';
import { ARTICLES } from '@/i18n/en/about';
import type { Section } from '@/i18n/en/about/article';

export function Article({ page }: { page: AboutPage }) {
  const styles = useStyles();
  const { summary, updated, sections } = ARTICLES[page](settings.operator);
  return (
    <View role="article" style={styles.article}>
      <View style={styles.opening}>
        <Arch centered width={64} height={80}>
          <Icon icon={PAGE_ICONS[page]} size={24} tone="accent" />
        </Arch>
        <Text role="heading" variant="headline" maxFontSizeMultiplier={1.3}>
          {t(`settings.pages.${page}`)}
        </Text>
        <Text style={styles.summary}>{summary}</Text>
        {updated ? (
          <Text variant="caption" tone="muted">
            {updated}
          </Text>
        ) : null}
      </View>
      {sections.map((section) => (
        <ArticleSection key={section.title} {...section} />
      ))}
    </View>
  );
}

function ArticleSection({ title, paragraphs = [], points = [] }: Section) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable tone="muted">
          {paragraph}
        </Text>
      ))}
      {points.map(([lead, rest]) => (
        <View key={lead} style={styles.point}>
          <View style={styles.bullet} />
          <Text selectable tone="muted" style={styles.words}>
            <Text variant="bodyStrong">{lead}</Text> {rest}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  article: { gap: space.xl, paddingBottom: space.lg },
  opening: { gap: space.md },
  summary: { fontSize: 17, lineHeight: 26 },
  section: { gap: space.md, paddingTop: space.xl, borderTopWidth: 1, borderColor: colors.border },
  point: { flexDirection: 'row', gap: space.md },
  bullet: {
    width: 6,
    height: 6,
    marginTop: 9,
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
  words: { flex: 1 },
}));
