from rest_framework import status

from chalkline.core.errors import ApiError

MAX_FILE_MB = 50
MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024
MAX_LINE_COUNT = 200_000
MAX_REASON_LENGTH = 300


class RowError(Exception):
    """A row that cannot be imported. The message is the user-facing reason."""


class EmptyFileError(ApiError):
    code = "empty_file"
    message = "This file is empty. Export it again from the other app."


class FileTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    code = "file_too_large"
    message = f"This file is over {MAX_FILE_MB} MB. Export a shorter date range."


class ArchiveTooLargeError(FileTooLargeError):
    message = f"This ZIP is over {MAX_FILE_MB} MB unpacked. Choose one CSV file from inside it."


class TooManyLinesError(FileTooLargeError):
    message = f"This file has over {MAX_LINE_COUNT:,} rows. Export a shorter date range."


class UnsupportedFileError(ApiError):
    code = "unsupported_file"
    message = "This isn’t a CSV or ZIP file. Choose the file that the other app exported."


class UnknownColumnsError(UnsupportedFileError):
    message = (
        "The columns in this file aren’t recognised. Choose an export from Strong, Hevy, "
        "FitNotes, MyFitnessPal or Cronometer, or a CSV with Date and Weight columns."
    )


class DamagedArchiveError(UnsupportedFileError):
    message = "This ZIP is damaged or has a password. Export it again, or choose a CSV inside it."


class NoReadableRowsError(ApiError):
    code = "no_readable_rows"


class DateOrderRequiredError(ApiError):
    code = "date_order_required"
    message = "The dates in this file can be read two ways. Choose day first or month first."


class TooManyAttemptsError(ApiError):
    code = "too_many_attempts"
    message = "Something went wrong on our side. Import the file again to add the rest, or undo it."


class ImportStateError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "import_state_conflict"
