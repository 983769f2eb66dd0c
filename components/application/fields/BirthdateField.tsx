import Cake from 'lucide-react-native/icons/cake';
import moment from 'moment';
import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { FieldError } from '@/components/ui/FieldError';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { paddedDate } from '@/domain/application/draft';
import { ageOn } from '@/domain/profile/age';
import { adultBirthdateSchema } from '@/domain/profile/schema';
import { codeDigits } from '@/domain/signIn/code';
import { localToday, type StepForm } from '@/hooks/application/useStepForm';
import { t } from '@/i18n';

const PARTS = [
  { name: 'month', digits: 2 },
  { name: 'day', digits: 2 },
  { name: 'year', digits: 4 },
] as const;

export function BirthdateField({ answers, change, errorAt, finish }: StepForm) {
  const inputs = useRef<(TextInput | null)[]>([]);
  const [year = '', month = '', day = ''] = answers.birthdate.split('-');
  const typed = { year, month, day };
  const today = localToday();
  const { data: date } = adultBirthdateSchema(today).safeParse(paddedDate(answers.birthdate));

  return (
    <>
      <View style={styles.row}>
        {PARTS.map(({ name, digits }, index) => (
          <TextField
            key={name}
            ref={(input) => void (inputs.current[index] = input)}
            autoFocus={index === 0}
            label={t(`application.date.${name}.label`)}
            placeholder={t(`application.date.${name}.placeholder`)}
            inputMode="numeric"
            value={typed[name]}
            onChangeText={(text) => {
              const next = { ...typed, [name]: codeDigits(text).slice(0, digits) };
              change({ birthdate: `${next.year}-${next.month}-${next.day}` });
              // Both "06" and "6/" finish a part.
              if (next[name] && text.length >= digits) inputs.current[index + 1]?.focus();
            }}
            onSubmitEditing={finish}
            style={name === 'year' ? styles.wide : styles.narrow}
          />
        ))}
      </View>
      <FieldError message={errorAt('birthdate')} />
      {date ? (
        <Banner
          tone="accent"
          icon={Cake}
          message={t('application.date.readBack', {
            date: moment(date).format('LL'),
            age: ageOn(date, today),
          })}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  narrow: { flex: 2 },
  wide: { flex: 3 },
});
