import pytest
from alembic import command
from httpx import ASGITransport, AsyncClient
from sqlalchemy import delete

from landfall.domain.enums import Role
from landfall.main import create_app
from landfall.models.mail import QueuedMail
from landfall.services.passwords import password_context
from landfall.services.reference import read_reference_files, replace_reference_data
from landfall.services.sessions import create_session_token
from tests.support.database import ALEMBIC_CONFIG, create_temporary_database
from tests.support.factories import build_pre_trip_notice, create_fisher, create_user
from tests.support.notices import create_quota_unit

TEST_SETTINGS = {
    "SECRET_KEY": "a-secret-key-that-only-the-tests-use",
    "TRACKER_API_KEY": "a-tracker-key-that-only-the-tests-use",
    "CONTACT_PHONE": "07 5550 0100",
}

password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url, pytest.MonkeyPatch.context() as monkeypatch:
        for name, value in (TEST_SETTINGS | {"DATABASE_URL": url}).items():
            monkeypatch.setenv(name, value)
        command.upgrade(ALEMBIC_CONFIG, "head")
        yield url


@pytest.fixture(scope="session")
async def app(database_url):
    app = create_app()
    async with app.router.lifespan_context(app):
        async with app.state.session_factory.begin() as session:
            await replace_reference_data(session, read_reference_files())
        yield app


@pytest.fixture
async def session(app):
    async with app.state.session_factory() as session:
        yield session


@pytest.fixture
def anonymous_client(app):
    return AsyncClient(transport=ASGITransport(app), base_url="http://testserver")


@pytest.fixture
def create_client(app, session):
    """Return a function that signs a user in."""

    async def create_signed_in_client(user):
        token = await create_session_token(session, user.id, TEST_SETTINGS["SECRET_KEY"])
        await session.commit()
        return AsyncClient(
            transport=ASGITransport(app),
            base_url="http://testserver",
            headers={"Authorization": f"Bearer {token}"},
        )

    return create_signed_in_client


@pytest.fixture
async def fisher(session):
    return await create_fisher(session)


@pytest.fixture
async def fisher_client(create_client, fisher):
    return await create_client(fisher.user)


@pytest.fixture
async def other_fisher(session):
    return await create_fisher(session)


@pytest.fixture
async def other_fisher_client(create_client, other_fisher):
    return await create_client(other_fisher.user)


@pytest.fixture
async def officer(session):
    return await create_user(session, Role.OFFICER)


@pytest.fixture
async def officer_client(create_client, officer):
    return await create_client(officer)


@pytest.fixture
async def active_operation(fisher, fisher_client):
    """The received pre-trip notice of a reef line trip. Its `id` is the operation's."""
    notice = build_pre_trip_notice(fisher)
    response = await fisher_client.post("/pre-trip-notices", json=notice)
    response.raise_for_status()
    return notice


@pytest.fixture
async def quota_unit(session, fisher):
    """1,000 kg of coral trout, with nothing reported."""
    return await create_quota_unit(session, fisher)


@pytest.fixture
async def empty_mail_queue(session):
    """A sender takes every due mail, and other tests leave thousands."""
    await session.execute(delete(QueuedMail))
    await session.commit()
