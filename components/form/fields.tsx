import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Chips, type Choice } from '../ui/Chips';
import { DateBox } from './DateBox';
import { Labelled, type FieldTexts } from './Labelled';
import { SwitchRow } from './SwitchRow';
import { TextBox, type TextBoxProps } from './TextBox';

// Each field subscribes to its own value, so a keystroke re-renders nothing else.

type Bound<Typed extends FieldValues, Parsed, Value> = Omit<FieldTexts, 'error'> & {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPathByValue<Typed, Value>;
};

type TextProps<Typed extends FieldValues, Parsed> = Bound<Typed, Parsed, string> &
  Omit<TextBoxProps, 'value' | 'ref' | 'error'>;

export function TextField<Typed extends FieldValues, Parsed>(props: TextProps<Typed, Parsed>) {
  const { control, name, onChangeText, ...box } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <TextBox
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      error={fieldState.error?.message}
      {...box}
    />
  );
}

export function MoneyField<Typed extends FieldValues, Parsed>(props: TextProps<Typed, Parsed>) {
  return <TextField prefix="R$" inputMode="decimal" {...props} />;
}

export function ChoiceField<Typed extends FieldValues, Parsed>(
  props: Bound<Typed, Parsed, string> & { choices: readonly Choice<string>[] },
) {
  const { control, name, choices, ...texts } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled {...texts} error={fieldState.error?.message}>
      <Chips label={texts.label} choices={choices} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}

/** Holds `YYYY-MM-DD`, or blank for no date. */
export function DateField<Typed extends FieldValues, Parsed>(props: Bound<Typed, Parsed, string>) {
  const { control, name, ...texts } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled {...texts} error={fieldState.error?.message}>
      <DateBox label={texts.label} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}

export function SwitchField<Typed extends FieldValues, Parsed>(
  props: Bound<Typed, Parsed, boolean>,
) {
  const { control, name, ...texts } = props;
  const { field } = useController({ control, name });
  return <SwitchRow {...texts} value={field.value} onChange={field.onChange} />;
}
