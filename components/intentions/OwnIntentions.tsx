import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { IntentionsCard } from '@/components/intentions/IntentionsCard';
import { InterestsCard } from '@/components/intentions/InterestsCard';
import { EditableLabel } from '@/components/profile/EditableLabel';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useMyProfile } from '@/hooks/session/useMyProfile';
import { t } from '@/i18n';

const editIntentions = () => router.push('/intentions');
const editInterests = () => router.push('/interests');

export function OwnIntentions() {
  const intentions = useMyProfile().data?.intentions;
  if (!intentions) return null;
  return (
    <>
      <EditableLabel title={t('intentions.title')} onEdit={editIntentions} />
      <IntentionsCard
        intentions={intentions}
        whenBlank={<AddRow title={t('intentions.add')} onPress={editIntentions} />}
      />
      <EditableLabel title={t('intentions.interests.title')} onEdit={editInterests} />
      <InterestsCard
        interests={intentions.interests}
        whenBlank={<AddRow title={t('intentions.interests.add')} onPress={editInterests} />}
      />
    </>
  );
}

function AddRow(row: ListRowProps) {
  return (
    <ListGroup>
      <ListRow icon={Plus} {...row} />
    </ListGroup>
  );
}
