from rest_framework import status

from chalkline.core.errors import ApiError


class FileTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    code = "file_too_large"
    message = "That file is too large."


class UnsupportedFileError(ApiError):
    code = "unsupported_file"
    message = "That file isn’t a photo, recording or video that Chalkline can read."
