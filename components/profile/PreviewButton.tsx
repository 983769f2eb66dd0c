import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberCard } from '@/components/member/MemberCard';
import { ProfileDetails } from '@/components/member/ProfileDetails';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import type { Card } from '@/domain/member/card';
import { t } from '@/i18n';

const VIEWS = ['card', 'whole'] as const;

/** Shows a person their own card with the very parts that other members see it in. */
export function PreviewButton({ card, size }: { card: Card; size?: ButtonProps['size'] }) {
  const [open, setOpen] = useState(false);
  const [view, setView] = useState<(typeof VIEWS)[number]>('card');
  return (
    <>
      <Button
        variant="secondary"
        size={size}
        label={t('profile.preview.open')}
        onPress={() => setOpen(true)}
      />
      <Sheet tall visible={open} title={t('profile.preview.title')} onClose={() => setOpen(false)}>
        <Segmented
          options={VIEWS.map((value) => ({ value, label: t(`profile.preview.${value}`) }))}
          value={view}
          onChange={setView}
        />
        {view === 'card' ? (
          <View style={styles.card}>
            <MemberCard card={card} onOpen={() => setView('whole')} />
          </View>
        ) : (
          <ProfileDetails card={card} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { aspectRatio: 3 / 5 },
});
