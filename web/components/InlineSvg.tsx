interface Props {
  className: string;
  /** Inserted unescaped, so it must never contain users' text. */
  markup: string;
}

export function InlineSvg({ className, markup }: Props) {
  return <span className={className} aria-hidden="true" dangerouslySetInnerHTML={{ __html: markup }} />;
}
