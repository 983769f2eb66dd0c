import { Platform } from 'react-native';
import { routeTo } from '@/components/shell/routeTo';

// After a start from a push, the phone's own Back leads to the tabs rather than out of the app.
export const unstable_settings = Platform.select({ native: { anchor: '(tabs)' } });

export default routeTo('MemberLayout');
