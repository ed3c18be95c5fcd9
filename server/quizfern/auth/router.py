from http import HTTPStatus

from fastapi import APIRouter

from quizfern.auth import email_codes, schemas, service
from quizfern.context import ClientAddress, Context

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/email/request", status_code=HTTPStatus.NO_CONTENT)
def request_code(context: Context, client_address: ClientAddress, body: schemas.CodeRequest) -> None:
    context.sign_in_limiter.record_request(client_address, context.get_time())
    email_codes.send_code(context, body.email)


@router.post("/email/verify")
def verify_code(context: Context, body: schemas.CodeVerification) -> schemas.SessionResponse:
    return service.sign_in_with_code(context, body)


@router.post("/social")
def verify_provider_token(context: Context, body: schemas.SocialSignIn) -> schemas.SessionResponse:
    return service.sign_in_with_provider(context, body)


@router.get("/providers")
def list_providers(context: Context) -> schemas.SignInProviderList:
    providers = context.integrations.identity_providers
    return schemas.SignInProviderList(
        items=[
            schemas.SignInProvider(provider=name, authorization_url=provider.authorization_url)
            for name, provider in providers.items()
        ]
    )
