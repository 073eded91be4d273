import type { JSX } from 'hono/jsx/jsx-runtime';

type TextFieldProps = JSX.IntrinsicElements['input'] & {
  name: string;
  label: string;
  error?: string;
};

export function TextField({ name, label, error, ...inputProps }: TextFieldProps): JSX.Element {
  const errorId = `${name}-error`;
  return (
    <div class="field">
      <label for={name}>{label}</label>
      <input
        id={name}
        name={name}
        aria-invalid={error && 'true'}
        aria-describedby={error && errorId}
        {...inputProps}
      />
      {error && (
        <p id={errorId} class="error" role="alert">
          {error}
        </p>
      )}
    </div>
  );
}
