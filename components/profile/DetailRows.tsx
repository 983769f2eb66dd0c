import Briefcase from 'lucide-react-native/icons/briefcase';
import Cake from 'lucide-react-native/icons/cake';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signature from 'lucide-react-native/icons/signature';
import User from 'lucide-react-native/icons/user-round';
import moment from 'moment';
import type { ProfileSectionsProps } from '@/components/profile/ProfileSections';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useMyProfile } from '@/hooks/session/useMyProfile';
import { t } from '@/i18n';

export function DetailRows({ answers, onEdit }: ProfileSectionsProps) {
  const pending = useMyProfile().data?.pending ?? [];
  const { gender, genderWords, pronouns, home } = answers;
  const identity = [genderWords || (gender && t(`member.genders.${gender}`)), pronouns];
  const seeking = answers.interestedIn.map((wanted) => t(`member.genderGroups.${wanted}`));
  const born = moment(answers.birthdate, 'YYYY-M-D');
  const rows = [
    { step: 'name', icon: Signature, text: answers.firstName },
    { step: 'birthdate', icon: Cake, text: born.isValid() ? born.format('LL') : '' },
    { step: 'gender', icon: User, text: identity.filter(Boolean).join(' · ') },
    { step: 'seeking', icon: Heart, text: seeking.join(', ') },
    { step: 'city', icon: MapPin, text: home && t('places.name', { ...home }) },
    { step: 'job', icon: Briefcase, text: answers.job },
    { step: 'education', icon: GraduationCap, text: answers.education },
  ] as const;

  return (
    <ListGroup>
      {rows.map(({ step, icon, text }) => (
        <ListRow
          key={step}
          icon={icon}
          title={t(`application.steps.${step}.label`)}
          subtitle={text}
          trailing={
            pending.some(({ kind }) => kind === step) && (
              <Pill tone="gold" icon={Clock} label={t('photos.inReview')} />
            )
          }
          onPress={() => onEdit(step)}
        />
      ))}
    </ListGroup>
  );
}
