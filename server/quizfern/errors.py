"""The exception that a service raises to refuse a request."""

from http import HTTPStatus


class ApiError(Exception):
    """A refusal. `code` is for programs; `message` and `field_errors` are shown to the user."""

    def __init__(
        self, status: HTTPStatus, code: str, message: str, field_errors: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.field_errors = field_errors


class NotFoundError(ApiError):
    def __init__(self, resource_name: str) -> None:
        super().__init__(
            HTTPStatus.NOT_FOUND, f"{resource_name}_not_found", f"{resource_name.capitalize()} not found."
        )


class ConflictError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message)


class InvalidFieldError(ApiError):
    def __init__(self, field_name: str, code: str, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message, {field_name: message})
