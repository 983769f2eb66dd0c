import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Scheme = 'system' | 'light' | 'dark';
export type DistanceUnit = 'km' | 'miles';

interface Appearance {
  scheme: Scheme;
  unit: DistanceUnit;
  setScheme: (scheme: Scheme) => void;
  setUnit: (unit: DistanceUnit) => void;
}

export const useAppearance = create<Appearance>()(
  persist(
    (set) => ({
      scheme: 'system',
      unit: 'km',
      setScheme: (scheme) => set({ scheme }),
      setUnit: (unit) => set({ unit }),
    }),
    { name: 'appearance', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
