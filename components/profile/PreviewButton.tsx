import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MemberCard } from '@/components/member/MemberCard';
import { ProfileDetails } from '@/components/member/ProfileDetails';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import type { Card } from '@/domain/member/card';
import { t } from '@/i18n';

const VIEWS = ['card', 'whole'] as const;
const TALLEST_CARD = 600;
const HEIGHT_OF_THE_REST = 200;

/** Shows a person their own card with the very parts that other members see it in. */
export function PreviewButton({ card, size }: { card: Card; size?: ButtonProps['size'] }) {
  const { height } = useWindowDimensions();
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
          <View style={{ height: Math.min(TALLEST_CARD, height - HEIGHT_OF_THE_REST) }}>
            <MemberCard card={card} onOpen={() => setView('whole')} />
          </View>
        ) : (
          <ProfileDetails card={card} />
        )}
      </Sheet>
    </>
  );
}
