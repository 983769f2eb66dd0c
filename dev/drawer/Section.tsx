import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { space } from '@/constants/theme';

/** What the drawer hands each of its sections. */
export interface SectionProps {
  close: () => void;
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <SectionLabel title={title} />
      <ListGroup>{children}</ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
