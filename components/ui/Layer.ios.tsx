import { useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { LayerProps } from '@/components/ui/Layer';

// iOS drops a Modal that opens beside another, or while one closes. Window overlays simply stack.
// They also stay above the system's pickers and share sheet, so close a layer before opening one.
export function Layer({ label, covered, onClose, children }: LayerProps) {
  // An overlay takes no focus, so the keys would go on to a field beneath it.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!covered}>
      <View
        // A flattened view would not hear VoiceOver's escape gesture.
        collapsable={false}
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
