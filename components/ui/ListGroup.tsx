import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '@/components/ui/Card';

export function ListGroup({ children, style, ...props }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props} style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0, paddingHorizontal: 14 },
});
