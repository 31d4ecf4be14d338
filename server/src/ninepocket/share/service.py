from hashlib import sha256
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select, update

from ninepocket.auth.users import lock_user
from ninepocket.errors import ApiError
from ninepocket.settings import ApiSettings
from ninepocket.share.models import ShareLink, UsedShareId
from ninepocket.share.snapshots import delete_snapshot, update_snapshot


def get_binder_url(settings: ApiSettings, share_id: str) -> str:
    return f"{settings.public_base_url}/b/{share_id}"


def find_active_link(session: Session, user_id: UUID) -> ShareLink | None:
    return session.exec(
        select(ShareLink).where(ShareLink.user_id == user_id, ShareLink.active)
    ).first()


def find_link_owner_id(session: Session, share_id: str) -> UUID | None:
    return session.exec(
        select(ShareLink.user_id).where(ShareLink.share_id == share_id, ShareLink.active)
    ).first()


def activate_link(session: Session, user_id: UUID, share_id: str) -> ShareLink:
    """Keep an active link, so that a retry or a second device breaks no link already sent."""
    lock_user(session, user_id)
    link = find_active_link(session, user_id)
    if link is None:
        claim_share_id(session, share_id)
        link = ShareLink(share_id=share_id, user_id=user_id)
        session.add(link)
        update_snapshot(session, user_id)
    return link


def claim_share_id(session: Session, share_id: str) -> None:
    statement = (
        insert(UsedShareId)
        .values(digest=sha256(share_id.encode()).digest())
        .on_conflict_do_nothing()
        .returning(col(UsedShareId.digest))
    )
    if session.scalar(statement) is None:
        raise ApiError(409, "share_id_used", "This link was used before. Try again.")


def revoke_link(session: Session, user_id: UUID) -> None:
    # Account deletion locks the link and the snapshot in no fixed order, but the user first.
    lock_user(session, user_id)
    session.exec(
        update(ShareLink)
        .where(col(ShareLink.user_id) == user_id, col(ShareLink.active))
        .values(active=False)
    )
    delete_snapshot(session, user_id)
