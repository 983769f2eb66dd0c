import type { ViewStyle } from 'react-native';

const ROUND = 18;
const TIGHT = 5;

/** A bubble is tight on its sender's side: at the foot, and at the head when it continues a group. */
export function cornersOf(mine: boolean, startsGroup: boolean): ViewStyle {
  const head = startsGroup ? ROUND : TIGHT;
  return mine
    ? { borderRadius: ROUND, borderTopRightRadius: head, borderBottomRightRadius: TIGHT }
    : { borderRadius: ROUND, borderTopLeftRadius: head, borderBottomLeftRadius: TIGHT };
}
