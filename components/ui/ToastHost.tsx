import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useToast, type ToastContent } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/Touchable';
import { layout, radius, shadows, space, themes } from '@/constants/theme';
import { NATIVE_DRIVER } from '@/hooks/ui/useEased';
import { useOverlays } from '@/hooks/ui/useOverlays';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';
import { useWindowTop } from '@/hooks/ui/useWindowTop';

const ICONS = { info: Info, success: CircleCheck, danger: CircleAlert };
const SHORTEST_MS = 4000;
const MS_PER_CHARACTER = 70;

const dismiss = () => useToast.setState({ current: undefined });

/** The root and each overlay have a host, and the topmost one shows the toast. */
export function ToastHost({ overlayId }: { overlayId?: string }) {
  const topmost = useOverlays(({ ids }) => ids.at(-1) === overlayId);
  const { current } = useToast();
  return (
    <View role="status" style={styles.host}>
      {topmost && current && <Flash content={current} />}
    </View>
  );
}

function Flash({ content }: { content: ToastContent }) {
  const flash = useRef<FlashMessage>(null);
  // The library slides it in by the native driver, which a browser lacks.
  const animated = !useReducedMotion() && NATIVE_DRIVER;
  useEffect(() => flash.current?.showMessage({ message: content.message }), [content]);

  return (
    <ThemeScope name="plum">
      <FlashMessage
        ref={flash}
        canRegisterAsDefault={false}
        animated={animated}
        duration={Math.max(SHORTEST_MS, content.message.length * MS_PER_CHARACTER)}
        onHide={() => useToast.getState().current === content && dismiss()}
        MessageComponent={ToastCard}
      />
    </ThemeScope>
  );
}

function ToastCard() {
  const { current } = useToast();
  const top = useWindowTop();
  if (!current) return null;

  const { message, title, tone = 'info', onPress } = current;
  const open = () => {
    dismiss();
    onPress?.();
  };
  const card = (
    <View style={styles.card}>
      <Icon icon={ICONS[tone]} tone={tone === 'danger' ? 'danger' : 'accent'} />
      <View style={styles.words}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text>{message}</Text>
      </View>
    </View>
  );

  // A toast that leads nowhere lets taps through to the header beneath it.
  return (
    <View style={[styles.frame, { marginTop: top }, onPress ? styles.pressable : styles.inert]}>
      {onPress ? <Touchable onPress={open}>{card}</Touchable> : card}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
  frame: { alignSelf: 'center', width: '100%', maxWidth: layout.phoneWidth, padding: space.md },
  pressable: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  card: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: themes.plum.colors.border,
    backgroundColor: themes.plum.colors.surface,
  },
  words: { flex: 1 },
});
