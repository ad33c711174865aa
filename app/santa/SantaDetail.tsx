import { useState } from 'react';
import { DraftGroup } from '@/components/santa/DraftGroup';
import { DrawnGroup } from '@/components/santa/DrawnGroup';
import { SantaActionsSheet } from '@/components/santa/SantaActionsSheet';
import { Row } from '@/components/ui/Flex';
import { Gone } from '@/components/ui/Gone';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { RoundButton } from '@/components/ui/RoundButton';
import { Scroll } from '@/components/ui/Scroll';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import { useDraw } from '@/hooks/santa/useDraw';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { groupLimit, participantsOf } from '@/store/selectors/santa';
import { MIN_PARTICIPANTS } from '@/types/santa';

export function SantaDetail({ route }: ScreenProps<{ santaId: string }>) {
  const { santaId } = route.params;
  const { t, date } = useTexts();
  const santa = useAppSelector((state) => state.records.santas[santaId]);
  const group = useAppSelector((state) => participantsOf(state, santaId));
  const limit = useAppSelector((state) => groupLimit(state, santaId));
  const { draw, problem } = useDraw(santaId);
  const [hasActions, setHasActions] = useState(false);
  if (!santa) return <Gone />;

  const isDraft = santa.state === 'draft';
  const facts = [santa.date && date(santa.date), t('santa.peopleCount', { count: group.length })];

  return (
    <Page>
      <TopBar onBrand title={t('santa.title')}>
        <RoundButton
          icon="ellipsis-horizontal"
          tone="onBrand"
          label={t('common.moreActions')}
          onPress={() => setHasActions(true)}
        />
      </TopBar>
      <Scroll>
        <Hero title={santa.name} subtitle={facts.filter(Boolean).join(' · ')}>
          {santa.budgetNote && (
            <Txt tone="onBrand">{t('santa.budget', { note: santa.budgetNote })}</Txt>
          )}
          <Row spread wrap>
            <Txt kind="title" tone="onBrand">
              {t(`santa.states.${santa.state}`)}
            </Txt>
            {isDraft && !limit && (
              <PillButton look="inverse" icon="shuffle" label={t('santa.draw')} onPress={draw} />
            )}
          </Row>
        </Hero>
        {problem && (
          <Notice kind="error" text={t(`santa.problems.${problem}`, { min: MIN_PARTICIPANTS })} />
        )}
        <ReadOnlyNotice limit={limit} />
        {isDraft ? <DraftGroup santaId={santaId} canAdd={!limit} /> : <DrawnGroup group={group} />}
      </Scroll>
      {hasActions && (
        <SantaActionsSheet
          santa={santa}
          canDraw={!limit}
          onRedraw={draw}
          onClose={() => setHasActions(false)}
        />
      )}
    </Page>
  );
}
