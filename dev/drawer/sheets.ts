import type { ReactNode } from 'react';
import { create } from 'zustand';

export const useProviderSheet = create<{ sheet: ReactNode }>(() => ({ sheet: null }));

/** Shows a provider's stand-in for a system sheet, and resolves to what it finishes with. */
export function presentSheet<Result>(render: (finish: (result: Result) => void) => ReactNode) {
  return new Promise<Result>((resolve) => {
    const sheet = render((result) => {
      useProviderSheet.setState({ sheet: null });
      resolve(result);
    });
    useProviderSheet.setState({ sheet });
  });
}
