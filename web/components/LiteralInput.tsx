import type { ComponentProps } from 'preact';

function disableAutocorrect(input: HTMLInputElement | null): void {
  // Set as an attribute: the DOM property is a boolean, for which the string "off" means true.
  input?.setAttribute('autocorrect', 'off');
}

/** A text input whose content the browser neither corrects, completes nor spell-checks. */
export function LiteralInput(props: ComponentProps<'input'>) {
  return (
    <input
      {...props}
      ref={disableAutocorrect}
      className="input"
      dir="auto"
      autoComplete="off"
      spellcheck={false}
    />
  );
}
