export { ActivityIndicator, ProgressBar as Bar } from 'react-native-paper';
