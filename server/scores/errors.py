from core.errors import ApplicationError, ErrorCode


class ImplausibleTimeError(ApplicationError):
    status_code = 422
    error_code = ErrorCode.IMPLAUSIBLE
