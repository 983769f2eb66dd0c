import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Server } from '@/functions/core/server';
import { findRunning } from '../stack/running';
import { Problem } from './lifecycle';

/** A real project, through the caller's admin credentials, or else this clone's `npm start`. */
export async function connect(project: string | undefined): Promise<Server> {
  if (!project) {
    const running = await findRunning();
    if (!running) throw new Problem('Run npm start first, or name a real project with --project.');
    Object.assign(process.env, running.env, { METADATA_SERVER_DETECTION: 'none' });
  }
  const app = initializeApp({ projectId: project ?? process.env.GCLOUD_PROJECT });
  const secret = process.env.AKOMA_SECRET ?? '';
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    providers: {},
    secret,
    bundleId: '',
    now: Date.now,
  };
}
