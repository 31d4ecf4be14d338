"""`python -m dev.prepare`: create and migrate the database and load the sample data."""

from dev.accounts import TEST_EMAILS, TEST_PASSWORD, create_test_logins
from dev.catalogue_loader import load_catalogue
from dev.databases import create_database_if_absent, migrate_database
from dev.sample_history import simulate_price_history
from dev.settings import create_dev_settings
from ninepocket.database import open_session


def main() -> None:
    settings = create_dev_settings()
    create_database_if_absent()
    migrate_database()
    load_catalogue(settings)
    with open_session() as session:
        if settings.catalogue_feed is None:
            simulate_price_history(session)
        create_test_logins(session, settings)
    for profile, email in TEST_EMAILS.items():
        print(f"Test login ({profile}): {email} / {TEST_PASSWORD}")


if __name__ == "__main__":
    main()
