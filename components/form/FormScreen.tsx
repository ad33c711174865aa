import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useDialogs } from '@/hooks/useDialogs';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLeave } from '@/hooks/useStack';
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
  /** After "Save and add another": Save on the untouched blank form just leaves. */
  isBlankDone?: boolean;
  /** A last button. Its press returns whether the record went; the screen then leaves unasked. */
  deletion?: { label: string; onPress(): boolean | Promise<boolean> };
  children: ReactNode;
};

/** A screen that edits one record. It saves once, and asks before dropping changes. */
export function FormScreen<Typed extends FieldValues, Parsed>(props: Props<Typed, Parsed>) {
  const leave = useLeave();
  const { title, form, onSave, onSaved = leave, isBlankDone, deletion, children } = props;
  const { t } = useTexts();
  const { absorbSecondTap } = useDialogs();
  const { isDirty } = useFormState({ control: form.control });
  const isSaved = useRef(false);
  useLeaveGuard(isDirty, isSaved);

  /** The next screen has its own buttons where Save and Delete were. */
  function finish(goOn: () => void) {
    absorbSecondTap();
    goOn();
  }

  function save() {
    if (isBlankDone && !isDirty) return finish(leave);
    return form.handleSubmit(async (values) => {
      if (isSaved.current) return;
      isSaved.current = await onSave(values);
      if (isSaved.current) finish(onSaved);
    })();
  }

  async function deleteRecord() {
    if (isSaved.current || !deletion) return;
    isSaved.current = await deletion.onPress();
    if (isSaved.current) finish(leave);
  }

  return (
    <Page>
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
