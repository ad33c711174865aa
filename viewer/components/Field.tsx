import type { InputHTMLAttributes } from 'preact';
import { useId } from 'preact/hooks';
import { Icon } from './Icon';

type Props = Pick<
  InputHTMLAttributes,
  'inputMode' | 'autocomplete' | 'maxLength' | 'placeholder'
> & {
  label: string;
  value: string;
  onChange: (value: string) => void;
  prefix?: string;
  error?: string | undefined;
};

export function Field({ label, onChange, prefix, error, ...input }: Props) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <div className="input">
        {prefix && <span aria-hidden="true">{prefix}</span>}
        <input
          {...input}
          id={id}
          aria-invalid={Boolean(error)}
          aria-describedby={`${id}-error`}
          onInput={(event) => onChange(event.currentTarget.value)}
        />
      </div>
      <p id={`${id}-error`} className="error" aria-live="polite">
        {error && <Icon name="alert" />}
        {error}
      </p>
    </div>
  );
}
