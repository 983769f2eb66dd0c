import { Redirect, useLocalSearchParams } from 'expo-router';
import { AboutLinks, isAboutPage } from '@/components/about/AboutLinks';
import { Article } from '@/components/about/Article';
import { Contact } from '@/components/about/Contact';
import { Header } from '@/components/ui/Header';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';

export function AboutScreen() {
  const { page } = useLocalSearchParams<{ page: string }>();
  if (!isAboutPage(page)) return <Redirect href="/about/values" />;
  return (
    <Screen scroll header={<Header back="/" actions={<Logo />} />}>
      <Article page={page} />
      <Contact />
      <AboutLinks except={page} />
    </Screen>
  );
}
