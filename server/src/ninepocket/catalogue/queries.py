from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from ninepocket.catalogue.models import Card, CardSet, CatalogueImport, Printing
from ninepocket.catalogue.schemas import PrintingPrices


def get_latest_import(session: Session) -> CatalogueImport | None:
    statement = select(CatalogueImport).order_by(col(CatalogueImport.version).desc()).limit(1)
    return session.exec(statement).first()


def get_catalogue_version(session: Session) -> int:
    """Return 0 before the first import."""
    latest_import = get_latest_import(session)
    return latest_import.version if latest_import else 0


def list_sets(session: Session) -> Sequence[CardSet]:
    statement = select(CardSet).order_by(col(CardSet.released_at).desc(), col(CardSet.set_code))
    return session.exec(statement).all()


def find_printing_detail(session: Session, card_id: UUID) -> tuple[Printing, Card, CardSet] | None:
    statement = (
        select(Printing, Card, CardSet)
        .join(Card, col(Card.oracle_id) == Printing.oracle_id)
        .join(CardSet, col(CardSet.set_code) == Printing.set_code)
        .where(Printing.card_id == card_id)
    )
    return session.exec(statement).first()


def list_prices(session: Session, card_ids: Collection[UUID]) -> list[PrintingPrices]:
    statement = select(
        Printing.card_id, Printing.nonfoil_cents, Printing.foil_cents, Printing.etched_cents
    ).where(col(Printing.card_id).in_(card_ids))
    return [PrintingPrices.model_validate(row) for row in session.exec(statement)]
