"""A mailer that prints instead of sending."""

from email.message import EmailMessage


class ConsoleMailer:
    def send_message(self, message: EmailMessage) -> None:
        print(f"Email to {message['To']}: {message['Subject']}", flush=True)
