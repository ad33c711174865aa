import { useState } from 'react';
import { Keyboard } from 'react-native';
import { TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { GroupFull } from '@/components/santa/GroupFull';
import { PIN_INPUT } from '@/components/santa/pinInput';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { hasRoom } from '@/domain/limits';
import { isParticipantPin } from '@/domain/santa/group';
import { useCommand } from '@/hooks/useCommand';
import { useDialogs } from '@/hooks/useDialogs';
import { useParticipantForm } from '@/hooks/santa/useParticipantForm';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useLeave, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { newId } from '@/services/ids';
import { removeParticipant, saveParticipant } from '@/store/commands/santa';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

type Params = { santaId: string; participantId?: string };

export function ParticipantEditor({ route }: ScreenProps<Params>) {
  const { santaId, participantId } = route.params;
  const dispatch = useAppDispatch();
  const leave = useLeave();
  const { run } = useCommand();
  const { confirm } = useDialogs();
  const { t } = useTexts();
  const [id, setId] = useState(() => participantId ?? newId());
  const [added, setAdded] = useState('');
  const name = useAppSelector((state) => state.records.participants[participantId ?? '']?.name);
  const limit = useReadOnly('participants', participantId);
  const form = useParticipantForm(santaId, id, name);
  const {
    control,
    formState: { isDirty },
  } = form;
  const isFull =
    useAppSelector(
      ({ records, device }) => !hasRoom(records, device.isPremium, 'participants', santaId),
    ) &&
    added !== '' &&
    !isDirty;

  async function save(fields: { name: string; pin?: string }) {
    const outcome = await dispatch(saveParticipant(santaId, id, fields));
    return run(() => outcome);
  }

  const saveAndAddNext = form.handleSubmit(async (fields) => {
    if (!(await save(fields))) return;
    setAdded(fields.name);
    setId(newId());
    form.reset();
    // A reset detaches the inputs from the form until the next render.
    setTimeout(() => form.setFocus('name'));
  });

  async function askToRemove() {
    const isSure = await confirm({
      title: t('santa.person.removeTitle', { name: name ?? '' }),
      body: t('santa.person.removeBody'),
      confirm: t('santa.person.removeConfirm'),
      destructive: true,
    });
    return isSure && run(removeParticipant(santaId, id));
  }

  if (isFull) return <GroupFull added={added} />;
  return (
    <FormScreen
      title={t(participantId ? 'santa.person.edit' : 'santa.person.add')}
      form={form}
      deletion={
        participantId ? { label: t('santa.person.remove'), onPress: askToRemove } : undefined
      }
      onSave={save}
      isBlankDone={added !== ''}
    >
      {added !== '' && <Notice kind="success" text={t('santa.person.added', { name: added })} />}
      <ReadOnlyNotice limit={limit} />
      <TextField
        control={control}
        name="name"
        label={t('santa.person.name')}
        autoCapitalize="words"
        autoFocus={!participantId}
        editable={!limit}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('pin')}
      />
      {!limit && (
        <>
          <TextField
            {...PIN_INPUT}
            control={control}
            name="pin"
            label={t(participantId ? 'santa.person.newPin' : 'santa.person.pin')}
            hint={t(participantId ? 'santa.person.newPinHint' : 'santa.person.pinHint')}
            onChangeText={(pin) => isParticipantPin(pin) && form.setFocus('pinAgain')}
          />
          <TextField
            {...PIN_INPUT}
            control={control}
            name="pinAgain"
            label={t('santa.person.pinAgain')}
            onChangeText={(pin) => isParticipantPin(pin) && Keyboard.dismiss()}
          />
        </>
      )}
      {!participantId && (
        <PillButton label={t('santa.person.saveAndNext')} onPress={saveAndAddNext} />
      )}
      {added !== '' && !isDirty && (
        <PillButton look="soft" label={t('santa.person.done')} onPress={leave} />
      )}
    </FormScreen>
  );
}
