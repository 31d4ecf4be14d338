"""Detects that the database lost committed writes, as it does when a backup is restored."""

from typing import Annotated

from fastapi import Query

from ninepocket.auth.dependencies import CurrentUser
from ninepocket.database import DatabaseSession
from ninepocket.errors import ApiError
from ninepocket.sync.models import PastVersion
from ninepocket.sync.mutations import MAX_TIMESTAMP

KnownVersion = Annotated[
    int,
    Query(
        alias="knownVersion",
        ge=0,
        le=MAX_TIMESTAMP,
        description="The `version` of the last response that the device stored, or 0.",
    ),
]


def verify_known_version(
    user: CurrentUser, session: DatabaseSession, known_version: KnownVersion = 0
) -> None:
    """Raise a 409 unless the account has or once had `known_version`.

    A comparison would not do: any write after the restore lifts the version above the lost ones.
    """
    if known_version in (0, user.sync_version):
        return
    if session.get(PastVersion, {"user_id": user.id, "version": known_version}) is None:
        raise ApiError(409, "version_lost", "Some synced changes have to be uploaded again.")
