import { Image } from 'expo-image';
import { act, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { create } from 'zustand';
import { Photo } from '@/components/media/Photo';
import { SECOND } from '@/domain/time';
import { useThread } from '@/hooks/chat/useThread';
import { sampleMessage } from '../support/chatSamples';
import { advance, renderScreen, setOnline } from './support/renderScreen';

describe('a thread that is older than its match’s lastMessage', () => {
  async function renderThread(lastMessageSeq) {
    const match = { id: 'imani_julian', lastMessage: sampleMessage(lastMessageSeq) };
    function SequenceNumbers() {
      const { messages = [] } = useThread(match);
      return <Text>{messages.map(({ seq }) => seq).join(',')}</Text>;
    }
    await renderScreen(SequenceNumbers, {
      documents: { 'channels/imani_julian/messages': [sampleMessage(1)] },
    });
    await advance(SECOND);
  }

  test('appends lastMessage if it is the next in sequence', async () => {
    await renderThread(2);
    expect(screen.getByText('1,2')).toBeOnTheScreen();
  });

  test('omits lastMessage if messages before it are missing', async () => {
    await renderThread(3);
    expect(screen.getByText('1')).toBeOnTheScreen();
  });
});

test('a recycled Photo renews an expired URL after earlier photos failed offline', async () => {
  const usePhotoKey = create(() => 'a');
  const Row = () => <Photo photo={{ key: usePhotoKey(), url: 'https://expired.example.com' }} />;
  const getImageProps = () => screen.UNSAFE_getByType(Image).props;
  await renderScreen(Row);
  await setOnline(false);
  for (const key of ['a', 'b', 'c']) {
    act(() => usePhotoKey.setState(key));
    act(() => getImageProps().onError());
  }

  await setOnline(true);
  await advance(SECOND);
  expect(getImageProps().source.uri).toBe('https://photos.example.com/c');
});
