import Share from 'lucide-react-native/icons/share';
import { Avatar } from '@/components/media/Avatar';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { Card } from '@/domain/member/card';
import { useShareDate } from '@/hooks/shareDate/useShareDate';
import { t } from '@/i18n';
import { PLAN_FIELDS } from '@/store/datePlans';

interface ShareDateSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  card: Card;
}

export function ShareDateSheet({ card, ...sheet }: ShareDateSheetProps) {
  const { field, share } = useShareDate(card, sheet.onClose);
  const { firstName: name, age, job, city, photos } = card;
  return (
    <Sheet
      {...sheet}
      title={t('shareDate.title')}
      footer={<Button icon={Share} label={t('shareDate.send')} onPress={share} />}
    >
      <Text tone="muted">{t('shareDate.intro')}</Text>
      <ListGroup>
        <ListRow
          leading={<Avatar photo={photos[0]} />}
          title={t('member.nameAndAge', { name, age })}
          subtitle={`${job} · ${city}`}
        />
      </ListGroup>
      {PLAN_FIELDS.map((part) => (
        <TextField
          key={part}
          label={t(`shareDate.${part}.label`)}
          placeholder={t(`shareDate.${part}.placeholder`)}
          autoComplete="off"
          {...field(part)}
        />
      ))}
    </Sheet>
  );
}
