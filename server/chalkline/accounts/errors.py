from rest_framework import status

from chalkline.core.errors import ApiError


class IncorrectLoginCodeError(ApiError):
    code = "invalid_code"
    message = "That code isn’t right. Check it and try again."


class ExpiredLoginCodeError(ApiError):
    code = "code_expired"
    message = "That code no longer works. Ask for a new one."


class TooManyLoginCodesError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    code = "rate_limited"
    message = "Too many codes were requested. Try again in an hour."


class MailUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    code = "mail_unavailable"
    message = "We couldn’t send the e-mail. Check the address and try again."


class AccountClosedError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    code = "account_closed"
    message = "This account has been closed."


class InvalidIdTokenError(ApiError):
    code = "invalid_id_token"
    message = "We couldn’t confirm that sign-in. Try again, or use your email address."


class UnverifiedEmailError(ApiError):
    code = "unverified_email"
    message = "That account can’t confirm your email address. Ask for a code instead."
