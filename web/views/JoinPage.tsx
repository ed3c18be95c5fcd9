import { JOIN_TEXTS } from '@core/attempt/participantText';
import { formatCodeInput, parseShareCode } from '@core/shareCode';
import { useState } from 'preact/hooks';

import { ErrorText } from '../components/ErrorText';
import { Icon } from '../components/Icon';
import { LiteralInput } from '../components/LiteralInput';
import { MessageLayout } from '../components/MessageLayout';

export function JoinPage() {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(newText: string): void {
    setText(formatCodeInput(newText));
    setErrorMessage(null);
  }

  function openPage(event: Event, pathPrefix: string): void {
    event.preventDefault();
    const shareCode = parseShareCode(text);
    if (shareCode) location.assign(pathPrefix + shareCode);
    else setErrorMessage(JOIN_TEXTS.invalidCode);
  }

  return (
    <MessageLayout icon="keypad" tone="primary" title={JOIN_TEXTS.title} message={JOIN_TEXTS.message}>
      <form className="stack code-form" onSubmit={(event) => openPage(event, '/q/')}>
        <LiteralInput
          aria-label="Quiz code"
          aria-invalid={errorMessage !== null}
          aria-describedby="code-error"
          autocapitalize="characters"
          enterkeyhint="go"
          placeholder="•••• ••••"
          value={text}
          onInput={(event) => changeText(event.currentTarget.value)}
        />
        <ErrorText id="code-error" message={errorMessage} />
        <button className="button primary">Join</button>
        <button type="button" className="button" onClick={(event) => openPage(event, '/present/')}>
          Show on projector
        </button>
      </form>
      <p className="caption centered">
        <Icon name="camera-outline" />
        {JOIN_TEXTS.cameraHint}
      </p>
    </MessageLayout>
  );
}
