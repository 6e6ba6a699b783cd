from core.errors import ApplicationError, ErrorCode


class InvalidCodeError(ApplicationError):
    status_code = 400
    error_code = ErrorCode.INVALID_CODE
