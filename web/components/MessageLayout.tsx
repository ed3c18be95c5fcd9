import { buildIllustrationSvg } from '@core/artwork';
import type { Tone } from '@core/tokens';
import type { ComponentChildren } from 'preact';

import { Brand } from './Brand';
import { Heading } from './Heading';
import { Icon, type IconName } from './Icon';
import { InlineSvg } from './InlineSvg';

const ILLUSTRATION_COLORS = {
  circle: 'var(--toneContainer)',
  fern: 'var(--tone)',
  card: 'var(--surface)',
  line: 'var(--inputBorder)',
};

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  children: ComponentChildren;
}

export function MessageLayout({ icon, tone, title, message, children }: Props) {
  return (
    <>
      <header className="top-bar">
        <div className="column">
          <Brand />
        </div>
      </header>
      <main className="message column">
        <div className={`illustration tone-${tone}`}>
          <InlineSvg className="illustration-drawing" markup={buildIllustrationSvg(ILLUSTRATION_COLORS)} />
          <Icon name={icon} />
        </div>
        <Heading text={title} />
        <p className="secondary">{message}</p>
        <div className="message-actions">{children}</div>
      </main>
    </>
  );
}
