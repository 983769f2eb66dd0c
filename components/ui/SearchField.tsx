import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { t } from '@/i18n';

export function SearchField(props: Omit<TextFieldProps, 'ref'>) {
  const input = useRef<TextInput>(null);
  const clear = () => {
    props.onChangeText?.('');
    input.current?.focus();
  };

  return (
    <TextField
      hideLabel
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} tone="muted" />}
      trailing={
        props.value !== '' && (
          <IconButton variant="plain" icon={X} label={t('ui.clearSearch')} onPress={clear} />
        )
      }
      {...props}
      ref={input}
    />
  );
}
