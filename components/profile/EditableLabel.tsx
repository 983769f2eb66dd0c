import { SectionLabel } from '@/components/ui/SectionLabel';
import { t } from '@/i18n';

export function EditableLabel({ title, onEdit }: { title: string; onEdit: () => void }) {
  const edit = { label: t('common.edit'), 'aria-label': t('profile.editSection', { title }) };
  return <SectionLabel title={title} action={{ ...edit, onPress: onEdit }} />;
}
