"""Keeps credentials and guide text out of the log."""

import logging
import traceback

from sqlalchemy.exc import OperationalError

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(remove_exception_messages)
    # At INFO, httpx would log the URL of each place search.
    logging.basicConfig(level=logging.WARNING, format=LOG_FORMAT, handlers=[handler])
    logging.getLogger("uvicorn.error").addFilter(remove_exception_messages)
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)


def remove_query_string(record: logging.LogRecord) -> bool:
    """Query strings hold what hosts search for."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def remove_exception_messages(record: logging.LogRecord) -> bool:
    """Log an exception's type and stack, because its message can quote the data that caused it."""
    if record.exc_info and record.exc_info[1]:
        record.exc_text = _format_exception(record.exc_info[1])
        record.exc_info = None
    return True


def _format_exception(error: BaseException) -> str:
    description = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, OperationalError):
        # The first line says why the database is unavailable. Row values follow on later lines.
        description += ": " + str(error.orig).partition("\n")[0]
    stack = "".join(traceback.format_tb(error.__traceback__))
    nested_errors = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    causes = [f"{_format_exception(nested)}\n\n" for nested in nested_errors if nested]
    return f"{''.join(causes)}Traceback (most recent call last):\n{stack}{description}"
