import { create } from 'zustand';

interface Connection {
  /** The device has a network. */
  online: boolean;
  /** The latest call got an answer. */
  reachable: boolean;
}

export const useConnection = create<Connection>(() => ({ online: true, reachable: true }));
