import { Icon } from './Icon';

export function ErrorText({ id, message }: { id?: string; message: string | null }) {
  if (!message) return null;
  return (
    <p id={id} className="error-text" role="alert">
      <Icon name="alert-circle-outline" />
      {message}
    </p>
  );
}
