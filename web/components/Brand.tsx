import { buildLogoSvg } from '@core/artwork';
import { fixedColors } from '@core/tokens';

import { InlineSvg } from './InlineSvg';

export function Brand({ isOnGradient = false }: { isOnGradient?: boolean }) {
  const { headerMiddle: green, onHeader: white } = fixedColors;
  return (
    <p className="brand">
      <InlineSvg
        className="brand-logo"
        markup={isOnGradient ? buildLogoSvg(green, white) : buildLogoSvg(white, green)}
      />
      Quizfern
    </p>
  );
}
