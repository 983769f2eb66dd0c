import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { LayerProps } from '@/components/ui/Layer';

// iOS drops a Modal that opens beside another, or while one closes. Window overlays simply stack.
export function Layer({ label, covered, onClose, children }: LayerProps) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!covered}>
      <View
        aria-label={label}
        aria-hidden={covered}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}
