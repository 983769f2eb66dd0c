import X from 'lucide-react-native/icons/x';
import { useContext, type ReactNode } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WideFrameContext } from '@/components/ui/AppFrame';
import type { Action } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ShrinkingScrollView } from '@/components/ui/keyboard';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { layout, radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { useDragToClose } from '@/hooks/ui/useDragToClose';
import { useOverflow } from '@/hooks/ui/useOverflow';
import { t } from '@/i18n';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  action?: Action;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height, so that it holds still while a list inside it changes. */
  tall?: boolean;
  children: ReactNode;
}

export function Sheet({ visible, onClose, title, action, footer, tall, children }: SheetProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isDialog = useContext(WideFrameContext) && width >= layout.wideFrom;
  const { offset, handle } = useDragToClose(onClose);
  const { overflows, measuring } = useOverflow();

  const placement = (shown: Animated.Value) => {
    if (isDialog) return [styles.dialog, { opacity: shown }];
    const rise = shown.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
    return [
      width >= layout.wideFrom && styles.column,
      { paddingBottom: bottom, transform: [{ translateY: Animated.add(rise, offset) }] },
    ];
  };

  return (
    <Overlay visible={visible} label={title} centered={isDialog} onClose={onClose}>
      {(shown) => (
        <Animated.View style={[styles.sheet, tall && styles.fill, placement(shown)]}>
          <View collapsable={false} {...(!isDialog && handle)} style={styles.top}>
            {!isDialog && <View style={styles.grabber} />}
            <View style={styles.titleRow}>
              <Text
                role="heading"
                variant="title"
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
                style={[styles.fill, styles.title]}
              >
                {title}
              </Text>
              <View style={styles.actions}>
                <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                {action && <TextButton variant="bodyStrong" {...action} />}
              </View>
            </View>
          </View>
          <ShrinkingScrollView
            {...measuring}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ShrinkingScrollView>
          {footer ? <View style={[styles.footer, overflows && styles.ruled]}>{footer}</View> : null}
        </Animated.View>
      )}
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  column: { maxWidth: layout.phoneWidth },
  dialog: { maxWidth: 520, padding: space.sm, paddingTop: space.md, borderRadius: radius.lg },
  fill: { flex: 1, minWidth: 0 },
  top: { gap: space.sm, paddingHorizontal: 20, paddingVertical: space.sm, userSelect: 'none' },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  title: { fontSize: 22, lineHeight: 28 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  // Close is drawn last but comes first, so that focus lands on it when the sheet opens.
  actions: { flexDirection: 'row-reverse', gap: space.lg },
  content: { gap: space.lg, padding: 20, paddingTop: space.sm, paddingBottom: space.lg },
  footer: { gap: space.sm, padding: 20, paddingTop: space.md },
  ruled: { boxShadow: `0 -1px 0 ${colors.border}` },
}));
