import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';

const APPLE_IDS = ['ama@example.com', 'jordan@example.com'];

export function AppleIdSheet({ onFinish }: { onFinish: (appleId: string | null) => void }) {
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const appleId = typed.trim();
  const submit = () => (appleId ? onFinish(appleId) : setTried(true));

  return (
    <Sheet
      visible
      title="Choose an Apple ID"
      onClose={() => onFinish(null)}
      footer={<Button label="Use this Apple ID" onPress={submit} />}
    >
      <Text tone="muted">These live on your computer. Nothing is sent to Apple.</Text>
      <ListGroup>
        {APPLE_IDS.map((id) => (
          <ListRow key={id} icon={UserRound} title={id} onPress={() => onFinish(id)} />
        ))}
      </ListGroup>
      <TextField
        label="Another Apple ID"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={tried && !appleId ? 'Pick an Apple ID, or type any address.' : null}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
}
