import type { Invitation, Vouch } from '@/domain/vouching/invitation';
import { collection } from '../core/firestore';

export const invitations = collection<Invitation>('invitations');
export const vouches = collection<Vouch>('vouches');
/** `wrongCodes/{uid}`: when an applicant last tried codes that do not exist. */
export const wrongCodes = collection<{ times: number[] }>('wrongCodes');
