import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { RangeSlider } from '@/components/ui/RangeSlider';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/toast';
import { refuse } from '@/domain/errors';
import { SECOND } from '@/domain/time';
import { refresh, useCall } from '@/hooks/server/useCall';
import { useMe } from '@/hooks/session/useMe';
import { callsTo, setReplies } from './support/api';
import { advance, renderScreen, setDocuments, setOnline } from './support/renderScreen';
import { MY_ID, sampleEntitlement } from './support/samples';

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('a loading button takes no second press', async () => {
  const save = jest.fn();
  await renderScreen(<Button loading label="Save" onPress={save} />);
  press('Save');
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  expect(save).not.toHaveBeenCalled();
});

test('back leads to the given route when there is no history', async () => {
  const view = await renderScreen(<Screen scroll header={<Header back="/settings" />} />, {
    route: 'blocked',
    user: null,
  });
  press('Back');
  expect(view.getPathname()).toBe('/settings');
});

test('a field counts what is left after trimming, and keeps what is over the limit', async () => {
  await renderScreen(<TextField label="About" limit={5} value="  Hello 💜  " />);
  expect(screen.getByText('7 / 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('About')).not.toHaveProp('maxLength');
});

test('the thumbs of a range cannot cross or leave the scale', async () => {
  function Ages() {
    const [range, setRange] = useState<[number, number]>([79, 80]);
    return <RangeSlider label="Age" min={18} max={80} value={range} onChange={setRange} />;
  }
  await renderScreen(Ages);
  for (const name of ['Minimum age', 'Minimum age', 'Maximum age']) {
    const thumb = screen.getByRole('adjustable', { name });
    fireEvent(thumb, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(thumb).toHaveAccessibilityValue({ now: 80 });
  }
});

describe('a question asked from a sheet', () => {
  function Blocker() {
    const [open, setOpen] = useState(true);
    const block = async () => {
      if (!(await confirm({ title: 'Block Julian?', confirmLabel: 'Yes' }))) return;
      toast('Julian is blocked');
      setOpen(false);
    };
    return (
      <Sheet visible={open} title="Julian" onClose={() => setOpen(false)}>
        <Button label="Block" onPress={block} />
      </Sheet>
    );
  }

  async function answer(name: string) {
    await renderScreen(Blocker);
    press('Block');
    press(name);
    await advance();
    await advance(SECOND);
  }

  test('leaves the sheet open when it is cancelled', async () => {
    await answer('Cancel');
    expect(screen.queryByText('Block Julian?')).toBeNull();
    expect(screen.getByText('Julian')).toBeOnTheScreen();
  });

  test('can end in a toast, which is spoken and outlives the sheet', async () => {
    await answer('Yes');
    expect(screen.queryByText('Julian')).toBeNull();
    expect(screen.getByText('Julian is blocked')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Julian is blocked');
    await advance(10 * SECOND);
    expect(screen.queryByText('Julian is blocked')).toBeNull();
  });
});

describe('QueryState', () => {
  function Photos() {
    const [key, setKey] = useState('first');
    const query = useCall('media.urls', { keys: [key] });
    return (
      <Screen footer={<Button label="Next" onPress={() => setKey('second')} />}>
        <QueryState query={query} skeleton={null}>
          {([photo]) => <Text>{photo?.key}</Text>}
        </QueryState>
      </Screen>
    );
  }
  const refused = { 'media.urls': () => refuse('forbidden') };
  const found = { 'media.urls': [{ key: 'A portrait', url: '' }] };

  test('shows a refusal with Retry, then keeps its data through a later one', async () => {
    await renderScreen(Photos, { replies: refused });
    await screen.findByText('Your account can’t do that.');
    setReplies(found);
    press('Retry');
    await screen.findByText('A portrait');

    setReplies(refused);
    await act(() => refresh('media.urls'));
    await advance();
    expect(callsTo('media.urls')).toHaveLength(3);
    expect(screen.getByText('A portrait')).toBeOnTheScreen();
  });

  test('waits while offline, and loads when the network is back', async () => {
    await renderScreen(Photos, { replies: found });
    await setOnline(false);
    press('Next');
    await screen.findByText('You’re offline');
    await setOnline(true);
    expect(await screen.findByText('A portrait')).toBeOnTheScreen();
  });
});

test('a screen follows the member’s documents as they change', async () => {
  const Plan = () => <Text>{useMe().tier}</Text>;
  await renderScreen(Plan, { tier: 'deluxe' });
  expect(screen.getByText('deluxe')).toBeOnTheScreen();
  await setDocuments({ [`entitlements/${MY_ID}`]: sampleEntitlement('vip') });
  expect(screen.getByText('vip')).toBeOnTheScreen();
});
