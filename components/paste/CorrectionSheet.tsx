import { useState } from 'react';
import * as z from '@/types/zod';
import type { TextGift } from '@/domain/giftText';
import { isUnnamed } from '@/domain/scanner/unnamed';
import { shopNameOf } from '@/domain/shops';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTexts } from '@/hooks/useTexts';
import { MoneyField, TextField } from '../form/fields';
import { Column, Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { Sheet } from '../ui/Sheet';

type Props = { gift: TextGift; onCorrect(gift: TextGift): void; onClose(): void };

/** Corrects one row of a paste. Closing it keeps what was typed; only Cancel drops that. */
export function CorrectionSheet({ gift, onCorrect, onClose }: Props) {
  const rules = useFieldRules();
  const { t, amount } = useTexts();
  const [reopenings, setReopenings] = useState(0);
  const form = useSchemaForm(
    z.object({
      name: rules.required(rules.name),
      quantity: rules.optional(rules.quantity),
      price: rules.optional(rules.money),
      category: rules.optional(rules.label),
      store: rules.optional(rules.label),
      link: rules.optional(rules.link),
      notes: rules.optional(rules.notes),
    }),
    {
      name: gift.name,
      quantity: String(gift.quantity),
      price: amount(gift.price),
      category: gift.category ?? '',
      store: gift.store ?? '',
      link: gift.link ?? '',
      notes: gift.notes ?? '',
    },
  );
  const {
    control,
    formState: { isDirty },
  } = form;

  const apply = (onInvalid?: () => void) =>
    form.handleSubmit(({ quantity = 1, store, ...fields }) => {
      const [oldShop, newShop] = [gift.link, fields.link].map((link) => link && shopNameOf(link));
      // A shop that came from the link follows the link.
      const follows = fields.link && fields.link !== gift.link && (!store || store === oldShop);
      onCorrect({
        ...gift,
        ...fields,
        quantity,
        store: follows ? newShop : store,
        unread: undefined,
      });
      onClose();
    }, onInvalid)();
  // A sheet that was swiped away has to open again to show its errors.
  const close = () => (isDirty ? apply(() => setReopenings(reopenings + 1)) : onClose());

  return (
    <Sheet key={reopenings} title={t('paste.correctTitle')} onClose={close}>
      {gift.unread && <Notice kind="warning" text={t('paste.unread', { text: gift.unread })} />}
      <TextField
        control={control}
        wraps
        name="name"
        label={t('gifts.name')}
        selectTextOnFocus={isUnnamed(gift)}
        submitBehavior="blurAndSubmit"
      />
      <Row gap="cardGap" style={TOP}>
        <Column fill>
          <TextField
            control={control}
            name="quantity"
            label={t('gifts.quantity')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Column>
        <Column fill>
          <MoneyField control={control} name="price" label={t('gifts.price')} />
        </Column>
      </Row>
      <Row gap="cardGap" style={TOP}>
        <Column fill>
          <TextField control={control} name="category" label={t('gifts.category')} />
        </Column>
        <Column fill>
          <TextField
            control={control}
            name="store"
            label={t('gifts.store')}
            autoCapitalize="words"
          />
        </Column>
      </Row>
      <TextField
        control={control}
        name="link"
        label={t('gifts.link')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {gift.notes && (
        <TextField control={control} name="notes" label={t('gifts.notes')} multiline />
      )}
      <Row wrap>
        <PillButton grow look="soft" label={t('common.cancel')} onPress={onClose} />
        <PillButton grow label={t('paste.done')} onPress={() => apply()} />
      </Row>
    </Sheet>
  );
}

const TOP = { alignItems: 'flex-start' } as const;
