"""The production entry point: `uvicorn quizfern.main:app`."""

from quizfern.app import create_app
from quizfern.context import Integrations
from quizfern.http.access_log import configure_logging
from quizfern.integrations.ai_model import create_job_runner
from quizfern.integrations.identity_providers import create_identity_providers
from quizfern.integrations.mail import SmtpMailer
from quizfern.startup import check_migrations, check_page_build, load_settings

configure_logging()
settings = load_settings()
check_migrations(settings)
check_page_build(settings)
app = create_app(
    settings,
    Integrations(
        mailer=SmtpMailer(settings),
        job_runner=create_job_runner(settings),
        identity_providers=create_identity_providers(settings),
    ),
)
