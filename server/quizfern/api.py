"""The routes under /api."""

from fastapi import APIRouter

from quizfern import health
from quizfern.accounts.router import router as accounts_router
from quizfern.attempts.preview_router import router as preview_router
from quizfern.attempts.router import router as attempts_router
from quizfern.auth.router import router as auth_router
from quizfern.generation.router import router as generation_router
from quizfern.questions.router import router as questions_router
from quizfern.quizzes.router import router as quizzes_router
from quizfern.results.router import router as results_router
from quizfern.schemas import ErrorResponse

API_TITLE = "Quizfern"
API_VERSION = "1.0.0"

router = APIRouter(
    prefix="/api",
    responses={"4XX": {"model": ErrorResponse}},
    generate_unique_id_function=lambda route: route.name,
)
# Routes are matched in order, and participants make most of the requests.
router.include_router(attempts_router)
router.include_router(health.router)
router.include_router(auth_router)
router.include_router(accounts_router)
router.include_router(questions_router)
router.include_router(quizzes_router)
router.include_router(preview_router)
router.include_router(results_router)
router.include_router(generation_router)
