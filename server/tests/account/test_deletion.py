from sqlalchemy import func, select

from quartile.database import Base
from tests.api_client import (
    UserClient,
    get_error,
    log_in,
    refresh_tokens,
    request_password_reset,
)

USER_TABLES = [
    table for table in Base.metadata.sorted_tables if table.name == "users" or "user_id" in table.c
]


def list_populated_tables(session):
    return [
        table for table in USER_TABLES if session.scalar(select(func.count()).select_from(table))
    ]


def test_deletion_removes_every_row_of_the_user(client, user, session, question_id):
    user.reset_history([user.take_test([question_id])])
    user.take_test([question_id])
    user.put_favourite(question_id)
    user.put_preferences()
    user.put_report(question_id)
    request_password_reset(client)
    assert list_populated_tables(session) == USER_TABLES

    user.delete_account()

    assert list_populated_tables(session) == []


def test_refresh_token_of_a_deleted_user_reports_the_deletion(client, user):
    user.delete_account()

    assert get_error(refresh_tokens(client, user.refresh_token)) == (401, "accountDeleted")


def test_deleted_user_cannot_log_in(client, user):
    user.delete_account()

    assert get_error(log_in(client)) == (401, "invalidCredentials")


def test_repeated_deletion_keeps_a_new_account_with_the_same_email(client, user):
    user.delete_account()
    new_user = UserClient(client)

    user.delete_account()

    assert log_in(client).json()["userId"] == new_user.user_id
