import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { t } from '@/i18n';

const FACTS = [
  ['oneWay', ArrowRight],
  ['matches', Heart],
  ['apple', Smartphone],
  ['scrambled', Lock],
] as const;

export function HidingFacts() {
  return (
    <>
      <SectionLabel title={t('hiding.facts.title')} />
      <ListGroup>
        {FACTS.map(([fact, icon]) => (
          <ListRow
            key={fact}
            icon={icon}
            title={t(`hiding.facts.${fact}.title`)}
            subtitle={t(`hiding.facts.${fact}.subtitle`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
