import { buildFernSvg } from '@core/artwork';
import { fixedColors } from '@core/tokens';
import type { ComponentChildren } from 'preact';

import { InlineSvg } from './InlineSvg';

export function Gradient({ className, children }: { className: string; children: ComponentChildren }) {
  return (
    <div className="gradient">
      <InlineSvg className="gradient-fern" markup={buildFernSvg(fixedColors.headerFern)} />
      <div className={className}>{children}</div>
    </div>
  );
}
