"""Errors that become a `{code, message, fields?}` response. The app maps `code` to the user's words."""


class ApiError(Exception):
    status_code: int
    code: str

    def __init__(self, message: str, *, code: str | None = None, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code or self.code
        self.fields = fields


class AuthenticationError(ApiError):
    status_code = 401
    code = "not_authenticated"


class PlanLimitError(ApiError):
    status_code = 402
    code = "plan_limit_reached"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class RecordDeletedError(ApiError):
    status_code = 410
    code = "record_deleted"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class InvalidReceiptError(InvalidInputError):
    code = "invalid_receipt"


class RecipientRejectedError(InvalidInputError):
    code = "recipient_rejected"


class RateLimitError(ApiError):
    status_code = 429
    code = "too_many_attempts"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"
