import { Column } from '@/components/ui/Flex';
import { Page } from '@/components/ui/Page';
import { Scroll } from '@/components/ui/Scroll';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import { useTexts } from '@/hooks/useTexts';

function TextPage({ page }: { page: 'Privacy' | 'Terms' }) {
  const { t } = useTexts();
  const sections: { title: string; body: string }[] = Object.values(
    t(`more.${page}.sections`, { returnObjects: true }),
  );
  return (
    <Page>
      <TopBar title={t(`more.${page}.title`)} />
      <Scroll>
        {sections.map(({ title, body }) => (
          <Column key={title} gap="hair">
            <Txt kind="subtitle" role="heading">
              {title}
            </Txt>
            <Txt tone="inkSoft">{body}</Txt>
          </Column>
        ))}
      </Scroll>
    </Page>
  );
}

export const Privacy = () => <TextPage page="Privacy" />;
export const Terms = () => <TextPage page="Terms" />;
