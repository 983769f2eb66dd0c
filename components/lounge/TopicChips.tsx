import { Chip } from '@/components/ui/Chip';
import { TOPICS, type Topic } from '@/domain/lounge/post';
import { t } from '@/i18n';

interface TopicChipsProps {
  value: Topic | undefined;
  onChange: (topic: Topic) => void;
}

export function TopicChips({ value, onChange }: TopicChipsProps) {
  return TOPICS.map((topic) => (
    <Chip
      key={topic}
      label={t(`lounge.topics.${topic}`)}
      selected={topic === value}
      onPress={() => onChange(topic)}
    />
  ));
}
