import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from porchlight.logs import remove_exception_messages

SECRET = "sardinha"


@pytest.fixture
def logger():
    logger = logging.getLogger(__name__)
    logger.addFilter(remove_exception_messages)
    return logger


def raise_nested_errors():
    try:
        raise KeyError(SECRET)
    except KeyError as cause:
        error = ValueError(SECRET)
        error.__cause__ = cause
        raise ExceptionGroup(SECRET, [error]) from None


def test_logged_exception_has_its_types_and_stack_but_no_message(logger, caplog):
    try:
        raise_nested_errors()
    except ExceptionGroup:
        logger.exception("Request failed")

    assert "KeyError" in caplog.text
    assert "in raise_nested_errors" in caplog.text
    assert SECRET not in caplog.text


def test_logged_database_error_has_no_parameters(context, logger, caplog):
    with pytest.raises(DBAPIError) as failure, context.database.begin_write() as session:
        session.execute(text("INSERT INTO hosts (email) VALUES (:email)"), {"email": SECRET})

    logger.error("Request failed", exc_info=failure.value)

    assert "IntegrityError" in caplog.text
    assert SECRET not in caplog.text
