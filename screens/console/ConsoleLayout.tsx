import { Stack } from 'expo-router';
import { ConsoleFrame } from '@/components/console/ConsoleFrame';
import { SECTIONS } from '@/components/console/sections';
import { STACK_OPTIONS } from '@/components/shell/PlainStack';
import { useSections } from '@/hooks/console/useSections';

export function ConsoleLayout() {
  const { sections, current } = useSections();
  return (
    <ConsoleFrame>
      <Stack
        screenOptions={{ ...STACK_OPTIONS, animation: 'none' }}
        // A section that was left stays in the history, but must stop following its feed.
        screenLayout={({ route, children }) => <>{route.name.startsWith(current) && children}</>}
      >
        <Stack.Screen name="index" />
        {SECTIONS.map((section) => (
          <Stack.Protected key={section.name} guard={sections.includes(section)}>
            <Stack.Screen name={section.name} />
          </Stack.Protected>
        ))}
      </Stack>
    </ConsoleFrame>
  );
}
