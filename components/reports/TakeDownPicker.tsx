import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { Choice } from '@/components/ui/Choice';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { removableIn } from '@/domain/reports/decision';
import type { CaseFile } from '@/hooks/reports/useCase';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';

const EXCERPT = 120;

interface TakeDownPickerProps {
  name: string;
  file: CaseFile;
  /** Photo keys and post ids. */
  value: string[];
  onChange: (value: string[]) => void;
}

export function TakeDownPicker({ name, file, value, onChange }: TakeDownPickerProps) {
  const styles = useStyles();
  const { photoKeys, posts } = removableIn(file.reports);
  const photos = file.photos.filter(({ key }) => photoKeys.includes(key));
  const toggle = (id: string) =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);

  return (
    <View role="group" aria-label={t('reports.takeDown.choices')} style={styles.picker}>
      <Text variant="captionStrong">{t('reports.takeDown.choices')}</Text>
      {posts.length > 0 && (
        <ListGroup>
          {posts.map(({ id, title, body }) => (
            <Choice
              key={id}
              kind="checkbox"
              title={title ?? t('reports.post')}
              subtitle={Array.from(body).slice(0, EXCERPT).join('')}
              checked={value.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
        </ListGroup>
      )}
      <View style={styles.photos}>
        {photos.map((photo, index) => {
          const checked = value.includes(photo.key);
          return (
            <Touchable
              key={photo.key}
              role="checkbox"
              aria-checked={checked}
              aria-label={t('member.photo', { name, number: index + 1, total: photos.length })}
              onPress={() => toggle(photo.key)}
              style={[styles.photo, checked && styles.chosen]}
            >
              <Photo photo={photo} />
              {checked && (
                <View style={styles.mark}>
                  <IconTile round icon={Check} tone="primary" size={26} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  picker: { gap: space.sm },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  photo: { width: 84, height: 105, overflow: 'hidden', borderRadius: radius.sm },
  chosen: { boxShadow: `0 0 0 3px ${colors.primary}` },
  mark: { position: 'absolute', top: space.xs, right: space.xs },
}));
