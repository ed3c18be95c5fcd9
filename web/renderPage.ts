import 'virtual:tokens.css';
import './styles/base.css';
import './styles/controls.css';
import './styles/header.css';
import './styles/question.css';
import './styles/result.css';
import './styles/message.css';
import './styles/present.css';

import { render, type VNode } from 'preact';

export function renderPage(view: VNode): void {
  const root = document.getElementById('root')!;
  root.replaceChildren();
  render(view, root);
}
