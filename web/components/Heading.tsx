import { useLayoutEffect, useRef } from 'preact/hooks';

/** The view's heading. It takes focus, so that keyboard and screen reader users start at the new content. */
export function Heading({ text, className }: { text: string; className?: string }) {
  const ref = useRef<HTMLHeadingElement>(null);
  useLayoutEffect(() => {
    ref.current?.focus({ preventScroll: true });
    scrollTo(0, 0);
  }, [text]);
  return (
    <h1 id="heading" ref={ref} className={className} tabIndex={-1} dir="auto">
      {text}
    </h1>
  );
}
