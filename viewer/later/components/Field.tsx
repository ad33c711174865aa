import type { InputHTMLAttributes, Ref } from 'preact';
import { useId } from 'preact/hooks';
import { ALERT } from '../../icons';
import { Icon } from '../../shell';

type Props = Pick<
  InputHTMLAttributes,
  'inputMode' | 'autocomplete' | 'autocapitalize' | 'maxLength' | 'placeholder'
> & {
  inputRef: Ref<HTMLInputElement>;
  label: string;
  value: string;
  onChange: (value: string) => void;
  prefix?: string;
  error?: string | undefined;
};

export function Field({ inputRef, label, onChange, prefix, error, ...input }: Props) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <div className="input">
        {prefix && <span aria-hidden="true">{prefix}</span>}
        <input
          {...input}
          ref={inputRef}
          id={id}
          aria-invalid={Boolean(error)}
          aria-describedby={`${id}-error`}
          onInput={(event) => onChange(event.currentTarget.value)}
        />
      </div>
      <p id={`${id}-error`} className="error" aria-live="polite">
        {error && <Icon path={ALERT} />}
        {error}
      </p>
    </div>
  );
}
