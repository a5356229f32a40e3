import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from dev.databases import create_temporary_database
from quartile.config import Settings
from quartile.database import Base, create_database_engine
from quartile.main import create_app
from tests.api_client import UserClient
from tests.factories import create_questions


@pytest.fixture(scope="session")
def migrated_database_url():
    """This run's own database. It is created only if a test needs it."""
    with create_temporary_database("quartile_test") as database_url:
        yield database_url


@pytest.fixture(scope="session")
def engine(migrated_database_url):
    engine = create_database_engine(migrated_database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def database_url(migrated_database_url, engine):
    """The address of the test database, with every table empty."""
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    return migrated_database_url


@pytest.fixture
def session(database_url, engine):
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def settings(database_url):
    """The app's settings. A test may assign to them before it sends a request."""
    return Settings(
        _env_file=None,
        database_url=database_url,
        jwt_secret="jwt-secret-that-only-the-tests-use",
        publisher_token=None,
    )


class InMemoryMailer:
    def __init__(self):
        self.messages = []

    def send_message(self, message):
        self.messages.append(message)


@pytest.fixture
def mailer():
    return InMemoryMailer()


@pytest.fixture
def app(settings, mailer):
    return create_app(settings, mailer)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def user(client):
    return UserClient(client)


@pytest.fixture
def other_user(client):
    return UserClient(client, "other@example.com")


@pytest.fixture
def question_ids(session):
    return create_questions(session, 3)


@pytest.fixture
def question_id(question_ids):
    return question_ids[0]
