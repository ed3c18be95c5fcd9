from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from quizfern.accounts.schemas import AuthorName, AuthorResponse
from quizfern.integrations.identity_providers import ProviderName
from quizfern.schemas import Schema

Email = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(Schema):
    email: Email


class CodeVerification(Schema):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SocialSignIn(Schema):
    provider: ProviderName
    token: str = Field(
        max_length=10_000, description="An ID token whose nonce claim is SHA-256(nonce), in hex."
    )
    nonce: str = Field(min_length=16, max_length=200)
    name: AuthorName = Field(default=None, description="For a new author. Apple omits it from the token.")


class SessionResponse(Schema):
    access_token: str
    author: AuthorResponse


class SignInProvider(Schema):
    provider: ProviderName
    authorization_url: str | None = Field(description="The page to open, with a nonce parameter appended.")


class SignInProviderList(Schema):
    items: list[SignInProvider]
