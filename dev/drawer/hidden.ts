/** A device with this key in AsyncStorage shows neither the drawer's handle nor its toasts. */
export const DRAWER_HIDDEN_KEY = 'dev.drawerHidden';
