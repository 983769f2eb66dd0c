import { useState } from 'react';
import { toast } from '@/components/ui/toast';
import type { Card } from '@/domain/member/card';
import { cleanLine } from '@/domain/text';
import { t } from '@/i18n';
import { shareText } from '@/services/share';
import { useDatePlans, type DatePlan } from '@/store/datePlans';

const NO_PLAN: DatePlan = { where: '', when: '' };

export function useShareDate({ id, firstName: name, age, job, city }: Card, close: () => void) {
  const plan = useDatePlans((plans) => plans[id]) ?? NO_PLAN;
  const [tried, setTried] = useState(false);
  const clean = { where: cleanLine(plan.where), when: cleanLine(plan.when) };

  async function share() {
    const isComplete = Boolean(clean.where && clean.when);
    setTried(!isComplete);
    if (!isComplete) return;
    // On iOS an open sheet would cover the share sheet. The plan is kept for another try.
    close();
    try {
      const { copied } = await shareText(
        t('shareDate.message', { name, age, job, city, ...clean }),
      );
      if (copied) toast(t('shareDate.copied'), { tone: 'success' });
    } catch {
      toast(t('shareDate.failed'), { tone: 'danger' });
    }
  }

  const field = (part: keyof DatePlan) => ({
    value: plan[part],
    error: tried && !clean[part] ? t(`shareDate.${part}.missing`) : null,
    onChangeText: (text: string) => useDatePlans.setState({ [id]: { ...plan, [part]: text } }),
  });
  return { field, share };
}
