import { useWatch } from 'react-hook-form';
import { formatPixKey, parsePixCode, parsePixKey, toBankCity, toBankName } from '@/domain/pix';
import type { ListForm } from '@/hooks/lists/useListForm';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import type { PixAccount } from '@/types/wishList';
import { TextField } from '../form/fields';
import { Column } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

type Props = { form: ListForm };

function KeyField({ form }: Props) {
  const { t } = useTexts();
  const lastPix = useAppSelector((state) => state.preferences.lastPix);
  const typed = useWatch({ control: form.control, name: 'pixKey' });
  const reading = parsePixKey(typed);
  const kind = reading.ok ? t(`payments.kinds.${reading.value.kind}`) : undefined;

  function set(name: 'pixKey' | 'pixName' | 'pixCity', value: string) {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }
  function fill({ key, name, city }: PixAccount) {
    set('pixKey', formatPixKey(key));
    set('pixName', name);
    set('pixCity', city);
  }

  return (
    <Column gap="tight">
      <TextField
        control={form.control}
        name="pixKey"
        label={t('payments.form.key')}
        hint={
          reading.ok ? `${kind}: ${formatPixKey(reading.value.key)}` : t('payments.form.keyHint')
        }
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(text) => {
          const code = parsePixCode(text);
          if (code.ok) fill(code.value);
        }}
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
              onPress={() => set('pixKey', formatPixKey(key))}
            />
          ))}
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

function HolderField({ form, name }: Props & { name: 'pixName' | 'pixCity' }) {
  const { t } = useTexts();
  const typed = useWatch({ control: form.control, name });
  const text = name === 'pixName' ? toBankName(typed) : toBankCity(typed);
  return (
    <TextField
      control={form.control}
      name={name}
      label={t(`payments.form.${name}`)}
      hint={text && t('payments.form.bankShows', { text })}
      autoCapitalize="words"
    />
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
      <HolderField form={form} name="pixName" />
      <HolderField form={form} name="pixCity" />
    </>
  );
}
