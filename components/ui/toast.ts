import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface ToastOptions {
  tone?: 'info' | 'success' | 'danger';
  title?: string;
  onPress?: () => void;
}

export interface ToastContent extends ToastOptions {
  message: string;
}

// Kept here rather than in a host, so that a toast outlives the sheet it was raised from.
export const useToast = create<{ current?: ToastContent }>(() => ({}));

export function toast(message: string, options: ToastOptions = {}) {
  useToast.setState({ current: { message, ...options } });
  AccessibilityInfo.announceForAccessibility([options.title, message].filter(Boolean).join('. '));
}
