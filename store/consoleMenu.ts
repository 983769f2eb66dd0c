import { createAccountStore } from './accountStore';

/** Whether the sheet that stands in for the sidebar on a phone is open. */
export const useConsoleMenu = createAccountStore({ open: false });

export const openConsoleMenu = () => useConsoleMenu.setState({ open: true });
export const closeConsoleMenu = () => useConsoleMenu.setState({ open: false });
