import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';
import { radius } from '@/constants/theme';

/** On its own phones, Apple asks for its own button. */
export function AppleButton({ loading, onPress }: { loading: boolean; onPress: () => void }) {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radius.md}
      onPress={onPress}
      style={[styles.button, loading && styles.waiting]}
    />
  );
}

const styles = StyleSheet.create({
  button: { height: 54 },
  waiting: { opacity: 0.7, pointerEvents: 'none' },
});
