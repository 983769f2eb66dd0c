import Menu from 'lucide-react-native/icons/menu';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { useIsWide } from '@/hooks/console/useIsWide';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';
import { openConsoleMenu } from '@/store/consoleMenu';

export interface ConsolePageProps extends Omit<ComponentProps<typeof Screen>, 'header' | 'plum'> {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Shows a back button in place of the menu. */
  back?: ComponentProps<typeof Header>['back'];
}

/** A `Screen` of the console. Where there is no room for the sidebar, its header has the menu. */
export function ConsolePage({ title, subtitle, actions, back, ...screen }: ConsolePageProps) {
  const styles = useStyles();
  const wide = useIsWide();
  const allActions = (
    <>
      {actions}
      {!wide && !back && (
        <IconButton icon={Menu} label={t('console.menu')} onPress={openConsoleMenu} />
      )}
    </>
  );
  return (
    <View style={[styles.page, wide && styles.roomy]}>
      <Screen
        {...screen}
        header={<Header title={title} subtitle={subtitle} back={back} actions={allActions} />}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  roomy: { padding: space.sm },
}));
