import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

/** False in Expo Go on Android, where importing expo-notifications throws. */
export const canLoadLibrary = () => Platform.OS !== 'android' || !isRunningInExpoGo();

export const loadLibrary = () => import('expo-notifications');
