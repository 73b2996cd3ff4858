import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from landfall.domain.enums import Role
from landfall.errors import ConflictError
from landfall.models.accounts import User
from landfall.models.audit import AuditEntry
from landfall.services.accounts.user_administration import deactivate_user
from tests.support.accounts import (
    create_user_with_password,
    generate_email,
    is_signed_in,
    list_mailed_codes,
    post_code,
    post_login,
)
from tests.support.factories import create_user


@pytest.fixture
async def invited_user(session, officer_client):
    user = await create_user(session)
    await post_action(officer_client, user, "resend-invitation")
    return user


async def post_action(officer_client, user, action):
    return await officer_client.post(f"/officer/users/{user.id}/{action}")


async def put_email(officer_client, user, email):
    body = {"email": email, "displayName": user.display_name}
    return await officer_client.put(f"/officer/users/{user.id}", json=body)


async def test_detail_lists_licences_and_signed_in_phones(officer_client, fisher, fisher_client):
    detail = (await officer_client.get(f"/officer/users/{fisher.user.id}")).json()

    assert (len(detail["licences"]), len(detail["sessions"])) == (2, 1)


async def test_unknown_user_is_not_found(officer_client):
    assert (await officer_client.get(f"/officer/users/{uuid4()}")).status_code == 404


async def test_signing_out_revokes_the_lost_phone(officer_client, fisher, fisher_client):
    await post_action(officer_client, fisher.user, "sign-out")

    assert not await is_signed_in(fisher_client)


async def test_signing_out_leaves_other_users_signed_in(officer_client, user, fisher_client):
    await post_action(officer_client, user, "sign-out")

    assert await is_signed_in(fisher_client)


async def test_deactivated_user_cannot_sign_in(officer_client, anonymous_client, user):
    await post_action(officer_client, user, "deactivate")

    assert (await post_login(anonymous_client, user.email)).status_code == 401


async def test_reactivated_user_can_sign_in(officer_client, anonymous_client, user):
    await post_action(officer_client, user, "deactivate")

    await post_action(officer_client, user, "reactivate")

    assert (await post_login(anonymous_client, user.email)).status_code == 200


async def test_reactivation_does_not_revive_old_tokens(officer_client, fisher, fisher_client):
    await post_action(officer_client, fisher.user, "deactivate")

    await post_action(officer_client, fisher.user, "reactivate")

    assert not await is_signed_in(fisher_client)


async def test_officer_is_deactivated_while_another_can_sign_in(officer_client, session):
    await create_user_with_password(session, role=Role.OFFICER)
    leaving_officer = await create_user_with_password(session, role=Role.OFFICER)

    assert (await post_action(officer_client, leaving_officer, "deactivate")).status_code == 204


async def test_last_officer_who_can_sign_in_is_not_deactivated(session):
    last_officer = await create_user_with_password(session, role=Role.OFFICER)
    await session.execute(update(User).where(User.id != last_officer.id).values(password_hash=None))

    with pytest.raises(ConflictError, match="only officer"):
        await deactivate_user(session, last_officer.id, last_officer.id)


async def test_last_two_officers_cannot_deactivate_each_other_at_once(session, create_client):
    await session.execute(update(User).filter_by(role=Role.OFFICER).values(password_hash=None))
    first = await create_user_with_password(session, role=Role.OFFICER)
    second = await create_user_with_password(session, role=Role.OFFICER)
    first_client, second_client = await create_client(first), await create_client(second)

    await asyncio.gather(
        post_action(first_client, second, "deactivate"),
        post_action(second_client, first, "deactivate"),
    )

    assert await is_signed_in(first_client) != await is_signed_in(second_client)


async def test_invitation_is_not_resent_once_accepted(officer_client, user):
    assert (await post_action(officer_client, user, "resend-invitation")).status_code == 409


async def test_corrected_email_gets_a_new_invitation(officer_client, invited_user, session):
    email = generate_email()

    await put_email(officer_client, invited_user, email)

    assert len(await list_mailed_codes(session, email)) == 1


async def test_corrected_email_cancels_the_misdirected_code(officer_client, invited_user, session):
    [code] = await list_mailed_codes(session, invited_user.email)
    email = generate_email()

    await put_email(officer_client, invited_user, email)

    assert (await post_code(officer_client, email, code)).status_code == 422


async def test_email_of_another_account_is_refused(officer_client, user, officer):
    assert (await put_email(officer_client, user, officer.email)).status_code == 409


async def test_each_change_is_audited_once(officer_client, officer, user, session):
    for action in ["sign-out", "deactivate", "deactivate", "reactivate"]:
        await post_action(officer_client, user, action)

    actions = await session.scalars(
        select(AuditEntry.action).filter_by(actor_user_id=officer.id).order_by(AuditEntry.id)
    )

    assert actions.all() == ["user_signed_out", "user_deactivated", "user_reactivated"]
