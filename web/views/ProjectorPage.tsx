import { STATUS_TEXTS } from '@core/attempt/statusContent';
import { buildQrSvg } from '@core/qrCode';
import { formatShareCode, getHost } from '@core/shareCode';

import { Brand } from '../components/Brand';
import { Gradient } from '../components/Gradient';
import { InlineSvg } from '../components/InlineSvg';
import { MessageLayout } from '../components/MessageLayout';
import type { PageData } from '../pageData';

export function ProjectorPage({ intro, shareUrl }: PageData) {
  if (intro.status === 'closed') {
    return (
      <MessageLayout {...STATUS_TEXTS.closed}>
        {intro.successorShareCode && (
          <a className="button primary" href={`/present/${intro.successorShareCode}`}>
            Show the new version
          </a>
        )}
        <a className="button" href="/">
          Enter another code
        </a>
      </MessageLayout>
    );
  }
  return (
    <main>
      <Gradient className="projector">
        <div className="projector-qr" role="img" aria-label={`QR code for ${shareUrl}`}>
          <InlineSvg className="projector-modules" markup={buildQrSvg(shareUrl, 'screen')} />
        </div>
        <div className="projector-details">
          <Brand isOnGradient />
          <h1 dir="auto">{intro.title}</h1>
          <p>Scan, or enter the code at</p>
          <p className="projector-host">{getHost(shareUrl)}</p>
          <p className="projector-code">{formatShareCode(intro.shareCode)}</p>
        </div>
      </Gradient>
    </main>
  );
}
