import Users from 'lucide-react-native/icons/users';
import { ListDetail, ROW_AVATAR } from '@/components/console/ListDetail';
import { dotted } from '@/components/console/wording';
import { Avatar } from '@/components/media/Avatar';
import { MemberDetail, titleOf } from '@/components/moderation/MemberDetail';
import { SearchField } from '@/components/ui/SearchField';
import { isPhoneSearch } from '@/domain/moderation/search';
import { useSelection } from '@/hooks/console/useSelection';
import { useMemberSearch, type MemberRecord } from '@/hooks/moderation/useMemberSearch';
import { t } from '@/i18n';

const row = (member: MemberRecord) => ({
  title: titleOf(member),
  subtitle: dotted(member.content?.city, t(`moderation.statuses.${member.status}`)),
  leading: <Avatar photo={member.photos[0]} size={ROW_AVATAR} />,
});

export function MembersScreen() {
  const { typed, setTyped, query, pages } = useMemberSearch();
  const selection = useSelection(pages.query.data?.items);
  const searchedBy = isPhoneSearch(query) ? 'phone' : 'name';
  const sought = query ? searchedBy : 'everyone';

  return (
    <ListDetail
      title={t('console.sections.members')}
      subtitle={t('moderation.subtitle')}
      above={<SearchField label={t('moderation.search')} value={typed} onChangeText={setTyped} />}
      pages={pages}
      selection={selection}
      row={row}
      empty={{
        icon: Users,
        title: t(`moderation.empty.${sought}.title`),
        message: t(`moderation.empty.${sought}.message`),
        action: query
          ? { label: t('moderation.showEveryone'), onPress: () => setTyped('') }
          : undefined,
      }}
    >
      {(member) => <MemberDetail member={member} />}
    </ListDetail>
  );
}
