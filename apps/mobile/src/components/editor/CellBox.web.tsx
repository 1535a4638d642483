import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement } from 'react';
import type { Field } from '@/forms/fieldFocus';
import type { CellBoxProps } from './CellBox';

/** Safari reports the Enter that ends a composition only by this code. */
const COMPOSING = 229;

const fieldOf = (input: HTMLInputElement): Field =>
  Object.assign(input, {
    measureInWindow(report: Parameters<Field['measureInWindow']>[0]) {
      const { x, y, width, height } = input.getBoundingClientRect();
      report(x, y, width, height);
    },
  });

/**
 * The browser's own input: a screenful has 36, and react-native-web's is slower to mount.
 * It is uncontrolled, so that a key paints with no render. `value` follows a frame later.
 */
export function CellBox(props: CellBoxProps): ReactElement {
  const { binding, onNext, value, className, ...rest } = props;
  const input = useRef<HTMLInputElement>(null);
  useImperativeHandle(binding.ref, () => fieldOf(input.current!), []);
  useLayoutEffect(() => {
    if (input.current!.value !== value) input.current!.value = value;
  }, [value]);
  return (
    <input
      {...rest}
      ref={input}
      onChange={({ target }) => binding.onChangeText(target.value)}
      onFocus={binding.onFocus}
      onBlur={binding.onBlur}
      onKeyDown={({ key, keyCode }) => key === 'Enter' && keyCode !== COMPOSING && onNext()}
      dir="auto"
      autoComplete="off"
      autoCorrect="off"
      spellCheck={false}
      enterKeyHint="next"
      className={`min-w-0 outline-none [contain:content] placeholder:text-hint ${className}`}
    />
  );
}
