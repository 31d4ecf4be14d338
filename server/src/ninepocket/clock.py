from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_epoch_milliseconds(time: datetime) -> int:
    return round(time.timestamp() * 1000)
