import { personKey } from '@/domain/givers/samePerson';
import { skippedKey, type Absentee, type Candidate, type Share } from '@/domain/payments/split';
import type { Split } from '@/hooks/payments/useSplit';
import { useDialogs } from '@/hooks/useDialogs';
import { useTexts, type Texts } from '@/hooks/useTexts';
import { SwitchRow } from '../../form/SwitchRow';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Flex';
import { PillButton } from '../../ui/PillButton';
import { Txt } from '../../ui/Txt';
import { PreviewLine } from './PreviewLine';
import type { PreviewRow } from './rows';

type Props = { split: Split; onCorrect(candidate: Candidate): void };

/** What the split changes for one person. */
function changeText({ member, pays, owes }: Share, isRedo: boolean, { t, money }: Texts) {
  const { paid = 0, owed = 0 } = member ?? {};
  if (owes > 0 && paid + pays > 0) {
    return t(`payments.split.rows.${pays > 0 ? 'nowPaidPart' : 'difference'}`, {
      amount: money(paid + pays),
    });
  }
  if (pays > 0) return t('payments.split.rows.nowPaid');
  if (owed > 0 && owes === 0) return t('payments.split.rows.covered', { amount: money(owed) });
  if (paid > 0) return t('payments.split.rows.paid');
  if (member && owed !== owes) return t('payments.split.rows.was', { amount: money(owed) });
  return t(isRedo && !member ? 'payments.split.rows.joins' : 'payments.statuses.pledged');
}

function PersonRow(props: Props & { candidate: Candidate; share: Share | undefined }) {
  const { split, onCorrect, candidate, share } = props;
  const texts = useTexts();
  const { t, money } = texts;
  const { key, person, isLeftOut } = candidate;
  const amount = share && (share.owes || share.pays + (share.member?.paid ?? 0));
  const hasPaid = () =>
    split.plan.absentees.some(
      ({ member }) => member.paid > 0 && member.key === personKey(person.name),
    );
  return (
    <Column gap="hair">
      <PreviewLine
        name={person.name}
        amount={amount ? money(amount) : undefined}
        isPaid={share?.owes === 0}
        caption={
          share
            ? changeText(share, split.money.length > 0, texts)
            : t(`payments.split.rows.${hasPaid() ? 'leftOutPaid' : 'leftOut'}`)
        }
        box={{
          label: t('payments.split.rows.include', { name: person.name }),
          isChecked: !isLeftOut,
          onChange: (isIn) => split.correct(key, { isLeftOut: !isIn }),
        }}
        onPress={() => onCorrect(candidate)}
      />
      {share?.alike && (
        <Card tight>
          <SwitchRow
            label={t('payments.split.rows.same', { name: person.name, other: share.alike.name })}
            value={!person.isSomeoneElse}
            onChange={(isSame) => split.correct(key, { isSomeoneElse: !isSame })}
          />
        </Card>
      )}
    </Column>
  );
}

function AbsenteeRow({ split, absentee }: Pick<Props, 'split'> & { absentee: Absentee }) {
  const { t, money } = useTexts();
  const { member, isKept } = absentee;
  const { name, paid, owed } = member;
  if (owed === 0) {
    const caption = t('payments.split.rows.paid');
    return <PreviewLine name={name} amount={money(paid)} isPaid caption={caption} />;
  }
  return (
    <PreviewLine
      name={name}
      amount={isKept ? money(owed) : undefined}
      caption={t(`payments.split.rows.${isKept ? 'kept' : 'leaves'}`, { amount: money(owed) })}
      box={{
        label: t('payments.split.rows.keep', { name }),
        isChecked: isKept,
        onChange: (keeps) => split.keep(member.key, keeps),
      }}
    />
  );
}

function SkippedRow({ split, line }: Pick<Props, 'split'> & { line: string }) {
  const { t } = useTexts();
  const { absorbSecondTap } = useDialogs();
  return (
    <Row>
      <Txt kind="note" tone="inkHint" numberOfLines={2} fill>
        {line}
      </Txt>
      <PillButton
        small
        look="plain"
        label={t('payments.split.rows.bringBack')}
        spokenLabel={t('payments.split.rows.include', { name: line.slice(0, 80) })}
        onPress={() => {
          absorbSecondTap();
          split.correct(skippedKey(line), {});
        }}
      />
    </Row>
  );
}

export function SplitRow({ row, ...props }: Props & { row: PreviewRow }) {
  const { t } = useTexts();
  const { split } = props;
  switch (row.kind) {
    case 'person':
      return <PersonRow {...props} candidate={row.candidate} share={row.share} />;
    case 'absentee':
      return <AbsenteeRow split={split} absentee={row.absentee} />;
    case 'skipped':
      return <SkippedRow split={split} line={row.line} />;
    case 'heading':
      return (
        <Txt kind="label" tone="inkSoft">
          {t(`payments.split.headings.${row.of}`)}
        </Txt>
      );
    case 'difference':
      return (
        <Card tight>
          <SwitchRow
            label={t('payments.split.askDifference')}
            hint={t('payments.split.askDifferenceHint')}
            value={!split.request.sparesPaid}
            onChange={(asks) => split.setSparesPaid(!asks)}
          />
        </Card>
      );
  }
}
