import { useWatch } from 'react-hook-form';
import {
  formatPixKey,
  parsePixCode,
  parsePixKey,
  unconfirmedPhoneIn,
  withPastedCode,
} from '@/domain/pix';
import type { ListForm } from '@/hooks/lists/useListForm';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import type { PixAccount } from '@/types/wishList';
import { TextField } from '../form/fields';
import { Column } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

type Props = { form: ListForm };

const HOLDER_FIELDS = ['pixName', 'pixCity'] as const;

function KeyField({ form }: Props) {
  const { t } = useTexts();
  const lastPix = useAppSelector((state) => state.preferences.lastPix);
  const typed = useWatch({ control: form.control, name: 'pixKey' });
  const reading = parsePixKey(typed);
  const phone = unconfirmedPhoneIn(typed);
  const hint =
    reading.ok && !phone
      ? `${t(`payments.kinds.${reading.value.kind}`)}: ${formatPixKey(reading.value.key)}`
      : t('payments.form.keyHint');

  const setKey = (key: string) =>
    form.setValue('pixKey', formatPixKey(key), { shouldDirty: true, shouldValidate: true });

  /** Name and city are required only with a key, so their errors follow it. */
  function recheckHolder() {
    const faulty = HOLDER_FIELDS.filter((name) => form.getFieldState(name).error);
    if (faulty.length > 0) void form.trigger(faulty);
  }

  function fill({ key, name, city }: PixAccount) {
    form.setValue('pixName', name, { shouldDirty: true });
    form.setValue('pixCity', city, { shouldDirty: true });
    setKey(key);
    recheckHolder();
  }

  function readKey(text: string) {
    const code = parsePixCode(text);
    if (!code.ok) return recheckHolder();
    const { pixName: name, pixCity: city } = form.getValues();
    fill(withPastedCode({ name, city }, code.value));
  }

  return (
    <Column gap="tight">
      <TextField
        control={form.control}
        name="pixKey"
        label={t('payments.form.key')}
        hint={hint}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={readKey}
      />
      {'candidates' in reading && (
        <>
          <Txt kind="label">{t('payments.form.whichKind')}</Txt>
          {reading.candidates.map(({ kind, key }) => (
            <PillButton
              key={kind}
              small
              look="soft"
              label={`${t(`payments.kinds.${kind}`)}: ${formatPixKey(key)}`}
              onPress={() => setKey(key)}
            />
          ))}
        </>
      )}
      {phone && (
        <>
          <Txt kind="label">{t('payments.form.isPhone')}</Txt>
          <PillButton
            small
            look="soft"
            label={t('payments.form.confirmPhone', { key: formatPixKey(phone) })}
            onPress={() => setKey(phone)}
          />
        </>
      )}
      {lastPix && !typed && (
        <PillButton
          small
          look="soft"
          icon="time-outline"
          label={t('payments.form.useLast', { key: formatPixKey(lastPix.key) })}
          onPress={() => fill(lastPix)}
        />
      )}
    </Column>
  );
}

export function PixFields({ form }: Props) {
  const { t } = useTexts();
  return (
    <>
      <Column>
        <Txt kind="subtitle">{t('payments.form.title')}</Txt>
        <Txt kind="note" tone="inkSoft">
          {t('payments.form.intro')}
        </Txt>
      </Column>
      <KeyField form={form} />
      <TextField
        control={form.control}
        name="pixName"
        label={t('payments.form.pixName')}
        hint={t('payments.form.pixNameHint')}
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="pixCity"
        label={t('payments.form.pixCity')}
        autoCapitalize="words"
      />
    </>
  );
}
