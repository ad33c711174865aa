import { usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactNode, type RefObject } from 'react';
import { useFormState, type Control, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useDialogs } from '@/hooks/useDialogs';
import { useLeave, useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { Page } from '../ui/Page';
import { PillButton } from '../ui/PillButton';
import { Scroll } from '../ui/Scroll';
import { TopBar } from '../ui/TopBar';

type Props<Typed extends FieldValues, Parsed> = {
  title: string;
  form: UseFormReturn<Typed, unknown, Parsed>;
  /** Returns whether it was saved. */
  onSave(values: Parsed): boolean | Promise<boolean>;
  /** Where to go afterwards; back, by default. */
  onSaved?(): void;
  /** A last button. Its press returns whether the record went; the screen then leaves unasked. */
  deletion?: { label: string; onPress(): boolean | Promise<boolean> };
  children: ReactNode;
};

function LeaveGuard<Typed extends FieldValues, Parsed>(props: {
  control: Control<Typed, unknown, Parsed>;
  isSaved: RefObject<boolean>;
}) {
  const stack = useStack();
  const { confirm } = useDialogs();
  const { t } = useTexts();
  const { isDirty } = useFormState({ control: props.control });
  usePreventRemove(isDirty, async ({ data }) => {
    const mayLeave =
      props.isSaved.current ||
      (await confirm({
        title: t('fields.discard.title'),
        body: t('fields.discard.body'),
        confirm: t('fields.discard.confirm'),
        cancel: t('fields.discard.cancel'),
        destructive: true,
      }));
    if (mayLeave) stack.dispatch(data.action);
  });
  return null;
}

/** A screen that edits one record. It saves once, and asks before dropping changes. */
export function FormScreen<Typed extends FieldValues, Parsed>(props: Props<Typed, Parsed>) {
  const leave = useLeave();
  const { title, form, onSave, onSaved = leave, deletion, children } = props;
  const { t } = useTexts();
  const isSaved = useRef(false);

  const save = () =>
    form.handleSubmit(async (values) => {
      if (isSaved.current) return;
      isSaved.current = await onSave(values);
      if (isSaved.current) onSaved();
    })();

  async function deleteRecord() {
    if (isSaved.current || !deletion) return;
    isSaved.current = await deletion.onPress();
    if (isSaved.current) leave();
  }

  return (
    <Page>
      <LeaveGuard control={form.control} isSaved={isSaved} />
      <TopBar title={title}>
        <PillButton look="plain" label={t('common.save')} onPress={save} />
      </TopBar>
      <Scroll>
        {children}
        {deletion && (
          <PillButton
            look="soft"
            icon="trash-outline"
            label={deletion.label}
            onPress={deleteRecord}
          />
        )}
      </Scroll>
    </Page>
  );
}
