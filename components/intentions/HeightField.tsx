import Plus from 'lucide-react-native/icons/plus';
import { heightIn } from '@/components/intentions/wording';
import { Button } from '@/components/ui/Button';
import { Slider } from '@/components/ui/Slider';
import { TextButton } from '@/components/ui/TextButton';
import { CM_PER_INCH, HEIGHT_RANGE } from '@/domain/intentions/intentions';
import { t } from '@/i18n';
import { useAppearance } from '@/store/appearance';

const STARTING_CM = 170;

export function HeightField({
  cm,
  onChange,
}: {
  cm: number | null;
  onChange: (cm: number) => void;
}) {
  const { unit, setUnit } = useAppearance();
  if (cm === null) {
    return (
      <Button
        variant="secondary"
        icon={Plus}
        label={t('intentions.height.add')}
        onPress={() => onChange(STARTING_CM)}
      />
    );
  }

  const cmPerNotch = unit === 'km' ? 1 : CM_PER_INCH;
  const toNotches = (length: number) => Math.round(length / cmPerNotch);
  const toCm = (notches: number) => Math.round(notches * cmPerNotch);
  return (
    <>
      <Slider
        key={unit}
        label={t('intentions.height.label')}
        min={toNotches(HEIGHT_RANGE.min)}
        max={toNotches(HEIGHT_RANGE.max)}
        format={(notches) => heightIn(unit, toCm(notches))}
        value={toNotches(cm)}
        onChange={(notches) => onChange(toCm(notches))}
      />
      <TextButton
        label={t(`intentions.height.switchFrom.${unit}`)}
        onPress={() => setUnit(unit === 'km' ? 'miles' : 'km')}
      />
    </>
  );
}
