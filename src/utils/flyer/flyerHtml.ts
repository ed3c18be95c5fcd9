import { buildLogoSvg, buildSvg } from '@core/artwork';
import { buildQrSvg, drawQrCode } from '@core/qrCode';
import { formatShareCode, getHost, removeScheme } from '@core/shareCode';
import { fixedColors, lightColors } from '@core/tokens';
import escapeHtml from 'escape-html';

import type { PrintJob } from '@/services/device/types';
import { describeQuizSize } from '@/utils/sharedQuiz';

import { type Flyer, HANDOUT_COUNT, PAPER_SIZES, POSTER_STEPS } from './flyerOptions';
import { buildFlyerCss } from './flyerStyles';

const BRAND_HTML = `<p class="brand">${buildLogoSvg(fixedColors.paper, lightColors.primary)}Quizfern</p>`;

// A question mark and clock hands, in the order of describeQuizSize.
const FACT_ICON_PATHS = ['M7.6 8a2.4 2.4 0 1 1 3.4 2.2c-.7.3-1 .8-1 1.5M10 14.2v.1', 'M10 5v5.4h3.6'];

export function buildFactIconSvg(factIndex: number): string {
  const shapes = `<circle cx="10" cy="10" r="8.5"/><path d="${FACT_ICON_PATHS[factIndex]}"/>`;
  return buildSvg(
    20,
    20,
    `<g fill="none" stroke="${lightColors.primary}" stroke-width="1.4" stroke-linecap="round">${shapes}</g>`,
  );
}

export function buildFramedQrSvg(shareUrl: string): string {
  const frame = `<rect x="0.5" y="0.5" width="99" height="99" rx="6" fill="none" stroke="${lightColors.primary}" stroke-width="0.7"/>`;
  return buildSvg(100, 100, `<g transform="translate(3 3)">${drawQrCode(shareUrl, 'print', 94)}</g>${frame}`);
}

function buildPosterHtml({ quiz, organization }: Flyer): string {
  const facts = describeQuizSize(quiz).map((fact, index) => `<span>${buildFactIconSvg(index)}${fact}</span>`);
  const steps = POSTER_STEPS.map((step, index) => `<p><b>${index + 1}</b>${step}</p>`);
  return `
    <main class="poster">
      <header>${BRAND_HTML}<p class="secondary" dir="auto">${escapeHtml(organization ?? '')}</p></header>
      <h1 dir="auto">${escapeHtml(quiz.title)}</h1>
      <p class="description secondary" dir="auto">${escapeHtml(quiz.description ?? '')}</p>
      <p class="facts secondary">${facts.join('')}</p>
      <div class="qr">${buildFramedQrSvg(quiz.shareUrl)}</div>
      <div>
        <p class="secondary">No camera? Go to <b>${escapeHtml(getHost(quiz.shareUrl))}</b> and enter</p>
        <p class="code">${formatShareCode(quiz.shareCode)}</p>
        <p class="secondary">${escapeHtml(quiz.shareUrl)}</p>
      </div>
      <div class="steps">${steps.join('')}</div>
    </main>`;
}

function buildHandoutsHtml({ quiz }: Flyer): string {
  const handout = `
    <section>
      ${buildQrSvg(quiz.shareUrl, 'print')}
      <div>
        ${BRAND_HTML}
        <h1 dir="auto">${escapeHtml(quiz.title)}</h1>
        <p class="secondary">${describeQuizSize(quiz).join(' · ')}</p>
        <p class="secondary">Scan, or go to<br>${escapeHtml(removeScheme(quiz.shareUrl))}</p>
        <p class="code">${formatShareCode(quiz.shareCode)}</p>
      </div>
    </section>`;
  return `<main class="handouts">${handout.repeat(HANDOUT_COUNT)}</main>`;
}

export function buildFlyerPrintJob(flyer: Flyer): PrintJob {
  const html = `<!doctype html>
    <html>
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${escapeHtml(flyer.quiz.title)}</title>
        <style>${buildFlyerCss(flyer)}</style>
      </head>
      <body>${flyer.layout === 'poster' ? buildPosterHtml(flyer) : buildHandoutsHtml(flyer)}</body>
    </html>`;
  return { html, ...PAPER_SIZES[flyer.paperName] };
}
