import type { Case, Report } from '@/domain/safety/report';
import type { SealedChat } from '@/domain/safety/sealedChat';
import type { SealedRequest } from '@/domain/safety/sealedRequest';
import { collection } from '../core/firestore';
import { keyedHash, type Server } from '../core/server';

export const reports = collection<Report>('reports');
export const cases = collection<Case>('cases');
export const sealedChats = collection<SealedChat>('sealedChats');
export const sealedRequests = collection<SealedRequest>('sealedRequests');

export const sealedRequestRef = (server: Server, fromId: string, toId: string) =>
  sealedRequests(server).doc(keyedHash(server, 'sealedRequest', `${fromId}:${toId}`));
