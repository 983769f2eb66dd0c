import { routeTo } from '@/components/shell/routeTo';

export default routeTo('InvitationsScreen');
