import { create } from 'zustand';

interface Session {
  /** Null when signed out, and undefined until the stored sign-in has been read. */
  userId: string | null | undefined;
}

export const useSession = create<Session>(() => ({ userId: undefined }));
