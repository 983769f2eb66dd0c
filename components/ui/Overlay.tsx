import { useCallback, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from '@/components/ui/keyboard';
import { Layer } from '@/components/ui/Layer';
import { ToastHost } from '@/components/ui/ToastHost';
import { fixedColors, motion, space } from '@/constants/theme';
import { useEased } from '@/hooks/ui/useEased';
import { useOverlayId, useOverlays } from '@/hooks/ui/useOverlays';
import { useWindowTop } from '@/hooks/ui/useWindowTop';

interface OverlayProps {
  visible: boolean;
  label: string;
  centered: boolean;
  onClose: () => void;
  /** `shown` runs from 0 to 1 as the overlay opens, and back as it closes. */
  children: (shown: Animated.Value) => ReactNode;
}

/** The dimmed ground of a sheet or dialog. It stays mounted until it has faded out. */
export function Overlay(props: OverlayProps) {
  const [mounted, setMounted] = useState(props.visible);
  const settle = useCallback(() => setMounted(props.visible), [props.visible]);
  if (props.visible && !mounted) setMounted(true);
  return mounted ? <Mounted {...props} onSettle={settle} /> : null;
}

function Mounted(props: OverlayProps & { onSettle: () => void }) {
  const { visible, label, centered, onClose, onSettle, children } = props;
  const top = useWindowTop();
  const { bottom } = useSafeAreaInsets();
  const id = useOverlayId(visible);
  const covered = useOverlays(({ ids }) => ids.slice(0, -1).includes(id));
  const shown = useEased(visible ? 1 : 0, {
    from: 0,
    duration: visible ? motion.normal : motion.fast,
    onArrive: onSettle,
  });

  return (
    <Layer label={label} covered={covered} onClose={onClose}>
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => visible}
        onResponderRelease={() => onClose()}
        style={[styles.backdrop, { opacity: shown }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard may cover the room that a sheet leaves for the home bar.
        keyboardVerticalOffset={centered ? 0 : -bottom}
        style={visible ? styles.open : styles.closing}
      >
        <View style={[styles.stage, centered && styles.centered, { paddingTop: top + space.xl }]}>
          {children(shown)}
        </View>
      </KeyboardAvoidingView>
      <ToastHost overlayId={id} />
    </Layer>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFillObject, backgroundColor: fixedColors.backdrop },
  open: { flex: 1, pointerEvents: 'box-none' },
  closing: { flex: 1, pointerEvents: 'none' },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centered: { justifyContent: 'center', padding: space.xl },
});
