import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { LayerProps } from '@/components/ui/Layer';

// iOS drops a Modal that opens beside another, or while one closes. Window overlays simply stack.
export function Layer({ label, onClose, children }: LayerProps) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
