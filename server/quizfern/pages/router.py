from fastapi import APIRouter, Request, Response

from quizfern.context import Context
from quizfern.errors import NotFoundError
from quizfern.pages.service import render_page, render_quiz_page
from quizfern.pages.web_build import get_web_build
from quizfern.settings import Settings

METHODS = ["GET", "HEAD"]

router = APIRouter()


@router.api_route("/q/{share_code}/", methods=METHODS)
@router.api_route("/q/{share_code}", methods=METHODS)
def get_quiz_page(context: Context, share_code: str) -> Response:
    return render_quiz_page(context, "quiz", share_code)


@router.api_route("/present/{share_code}/", methods=METHODS)
@router.api_route("/present/{share_code}", methods=METHODS)
def get_projector_page(context: Context, share_code: str) -> Response:
    return render_quiz_page(context, "present", share_code)


@router.api_route("/", methods=METHODS)
def get_join_page(context: Context) -> Response:
    return render_page(context.settings, "join", "Join a quiz", "Enter the quiz code. No account is needed.")


@router.api_route("/auth/google/callback", methods=METHODS)
def get_sign_in_callback_page(context: Context) -> Response:
    return render_page(context.settings, "signInCallback", "Signing in", "Return to the Quizfern app.")


@router.api_route("/assets/{file_name}", methods=METHODS)
async def get_hashed_file(context: Context, request: Request, file_name: str) -> Response:
    return serve_file(context.settings, request, f"assets/{file_name}", "public, max-age=31536000, immutable")


@router.api_route("/static/{file_name}", methods=METHODS)
async def get_static_file(context: Context, request: Request, file_name: str) -> Response:
    return serve_file(context.settings, request, f"static/{file_name}", "public, max-age=86400")


def serve_file(settings: Settings, request: Request, path: str, cache_control: str) -> Response:
    file = get_web_build(settings.web_build_directory).files_by_path.get(path)
    if file is None:
        raise NotFoundError("file")
    headers = {"Cache-Control": cache_control, "Vary": "Accept-Encoding"}
    for encoding, content in file.contents_by_encoding.items():
        if encoding in request.headers.get("Accept-Encoding", ""):
            return Response(
                content, headers=headers | {"Content-Encoding": encoding}, media_type=file.media_type
            )
    return Response(file.content, headers=headers, media_type=file.media_type)
