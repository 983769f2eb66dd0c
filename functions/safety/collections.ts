import type { Case, Report } from '@/domain/safety/report';
import type { SealedChat } from '@/domain/safety/sealedChat';
import { collection } from '../core/firestore';

export const reports = collection<Report>('reports');
export const cases = collection<Case>('cases');
export const sealedChats = collection<SealedChat>('sealedChats');
