"""Renders the HTML document that loads one entry of the page build."""

from http import HTTPStatus

from fastapi.responses import HTMLResponse

from quizfern.attempts.schemas import QuizIntro
from quizfern.attempts.service import get_intro
from quizfern.context import AppContext
from quizfern.errors import NotFoundError
from quizfern.models.quiz import QuizStatus
from quizfern.pages.web_build import get_web_build
from quizfern.quizzes.share_codes import build_share_url
from quizfern.settings import Settings
from quizfern.templating import render_template
from quizfern.text import format_count, normalize_text


def render_page(
    settings: Settings,
    entry_name: str,
    title: str,
    description: str,
    intro: QuizIntro | None = None,
    status: HTTPStatus = HTTPStatus.OK,
) -> HTMLResponse:
    origin = settings.public_origin
    url = build_share_url(origin, intro.share_code) if intro else origin
    html = render_template(
        "page.html",
        assets=get_web_build(settings.web_build_directory).assets_by_entry_name[entry_name],
        title=title,
        description=description,
        url=url,
        public_origin=origin,
        # Embedded so that the page can show the intro without a request. web/pageData.ts reads it.
        page_data={"intro": intro.model_dump(by_alias=True), "shareUrl": url} if intro else None,
    )
    return HTMLResponse(html, status)


def render_quiz_page(context: AppContext, entry_name: str, share_code: str) -> HTMLResponse:
    try:
        intro = get_intro(context, share_code)
    except NotFoundError as error:
        description = "Check the code or the link, and try again."
        return render_page(context.settings, entry_name, error.message, description, status=error.status)
    return render_page(context.settings, entry_name, intro.title, describe_quiz(intro), intro)


def describe_quiz(intro: QuizIntro) -> str:
    """Return the text under the title in a link preview."""
    if intro.status is QuizStatus.CLOSED:
        return "This quiz is closed."
    parts = [format_count(intro.question_count, "question")]
    if intro.time_limit_min:
        parts.append(f"{intro.time_limit_min} min")
    if intro.description:
        parts.append(normalize_text(intro.description))
    return " · ".join(parts)
