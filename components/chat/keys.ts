import type { ScrollViewProps, TextInputProps } from 'react-native';

/** On a phone, Return starts a new line. */
export const sendOnEnter: (send: () => void) => Pick<TextInputProps, 'onKeyPress'> = () => ({});

export const dismissOnDrag: Pick<ScrollViewProps, 'keyboardDismissMode'> = {
  keyboardDismissMode: 'on-drag',
};
