import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ComponentProps } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { askToBlock, type NamedMember } from '@/hooks/safety/block';
import { t } from '@/i18n';

export interface SafetyButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  member: NamedMember;
  /** Listed above Report and Block. */
  actions?: SheetAction[];
  onReport: () => void;
  onBlocked?: () => void;
}

export function SafetyButton(props: SafetyButtonProps) {
  const { member, variant, actions = [], onReport, onBlocked } = props;
  const [open, setOpen] = useState(false);
  const report: SheetAction = {
    icon: Flag,
    title: t('safety.report.action'),
    subtitle: t('safety.report.hint'),
    onPress: onReport,
  };
  const block: SheetAction = {
    icon: Ban,
    title: t('safety.block.action'),
    subtitle: t('safety.block.hint'),
    danger: true,
    async onPress() {
      if (await askToBlock(member)) onBlocked?.();
    },
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('safety.menu', { name: member.firstName })}
        variant={variant}
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={open}
        onClose={() => setOpen(false)}
        title={member.firstName}
        actions={[...actions, report, block]}
      />
    </>
  );
}
