import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useContext, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PostMenuContext } from '@/components/lounge/PostMenu';
import { authorName } from '@/components/lounge/wording';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import type { PostView } from '@/domain/lounge/post';
import { usePostMarks } from '@/hooks/lounge/usePostMarks';
import { t } from '@/i18n';

type TallyProps = TouchableProps &
  Pick<ComponentProps<typeof Icon>, 'icon' | 'tone' | 'solid'> & { label: string };

export function Tally({ icon, tone, solid, label, ...props }: TallyProps) {
  return (
    <Touchable {...props} style={styles.tally}>
      <Icon icon={icon} size={16} tone={tone} solid={solid} />
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

export function PostFooter({ post, children }: { post: PostView; children?: ReactNode }) {
  const { appreciated, appreciations: count } = post;
  const { toggleAppreciation } = usePostMarks(post);
  const openMenu = useContext(PostMenuContext);
  return (
    <View style={styles.row}>
      {children}
      {post.author !== 'gone' && (
        <>
          <Tally
            role="checkbox"
            aria-checked={appreciated}
            aria-label={t('lounge.appreciate', { count })}
            icon={ThumbsUp}
            solid={appreciated}
            tone={appreciated ? 'accent' : 'muted'}
            label={t('lounge.appreciations', { count })}
            onPress={toggleAppreciation}
          />
          <IconButton
            variant="plain"
            icon={Ellipsis}
            label={t(post.mine ? 'lounge.menu.openMine' : 'lounge.menu.open', {
              name: authorName(post),
            })}
            onPress={() => openMenu({ post, step: 'menu' })}
            style={styles.menu}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The targets keep their full size, and reach into the card's padding.
  row: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -space.sm, marginBottom: -space.md },
  tally: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: space.lg,
    borderRadius: radius.sm,
  },
  menu: { marginLeft: 'auto', marginRight: -space.md },
});
